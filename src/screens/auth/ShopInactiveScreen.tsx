import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useTranslation} from 'react-i18next';
import {useGetAccountMutation} from '../../api/generatedApi';
import {
  ActionButton,
  EmptyMessage,
  Notice,
  ScreenLayout,
} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useOnForeground} from '../../hooks/useOnForeground';
import {selectShop} from '../../redux/session/selectors';
import {refreshAccount} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import AccountActions from './components/AccountActions';

const ShopInactiveScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const shop = useAppSelector(selectShop);
  const [getAccount, {isSuccess, isLoading, error}] = useGetAccountMutation();
  useOnForeground(() => dispatch(refreshAccount()));

  return (
    <ScreenLayout>
      <EmptyMessage
        icon={CirclePause}
        tone="warning"
        title={t('errors.SHOP_INACTIVE')}
        message={t('account.shopInactive.message', {shopName: shop?.name})}>
        {isSuccess && (
          <Notice
            tone="warning"
            message={t('account.shopInactive.stillInactive')}
          />
        )}
        <Notice message={error && getErrorMessage(error)} />
        <ActionButton
          label={t('account.shopInactive.checkAgain')}
          isLoading={isLoading}
          onPress={() => getAccount()}
        />
      </EmptyMessage>
      <AccountActions />
    </ScreenLayout>
  );
};

export default ShopInactiveScreen;
