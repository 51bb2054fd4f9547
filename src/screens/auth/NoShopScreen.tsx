import MailOpen from 'lucide-react-native/icons/mail-open';
import Store from 'lucide-react-native/icons/store';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type JoinShopRequest,
  useJoinShopMutation,
} from '../../api/generatedApi';
import {
  ActionButton,
  AppText,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  ScreenLayout,
  useShowToast,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useOnForeground} from '../../hooks/useOnForeground';
import {selectAccount} from '../../redux/session/selectors';
import {refreshAccount} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {colors, spacing} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {extractCode} from '../../utils/codes';
import AccountActions from './components/AccountActions';
import CodeInput from './components/CodeInput';
import FormCard from './components/FormCard';
import FormIntro from './components/FormIntro';

const NoShopScreen = ({navigation}: ScreenProps<'NoShop'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const account = useAppSelector(selectAccount);
  const [joinShop] = useJoinShopMutation();
  const form = useForm<JoinShopRequest>({defaultValues: {inviteCode: ''}});
  useOnForeground(() => dispatch(refreshAccount()));

  const {submit, isSubmitting, formError} = useFormSubmit(form, {
    send: ({inviteCode}) =>
      joinShop({joinShopRequest: {inviteCode: extractCode(inviteCode)}})
        .unwrap()
        .catch(error => {
          // A request that timed out may have succeeded and used the code.
          dispatch(refreshAccount());
          throw error;
        }),
    onSuccess: ({shop}) =>
      showToast({
        kind: 'success',
        text: t('account.noShop.joined', {shopName: shop?.name}),
      }),
    fieldByErrorCode: {INVALID_INVITE_CODE: 'inviteCode'},
  });

  return (
    <ScreenLayout>
      <View style={styles.intro}>
        <FormIntro
          icon={MailOpen}
          title={t('account.noShop.title')}
          message={t('account.noShop.message')}
        />
        <AppText variant="section" color={colors.primary} isCentered selectable>
          {account?.user.email}
        </AppText>
      </View>
      <FormCard>
        <CodeInput
          control={form.control}
          name="inviteCode"
          label={t('account.noShop.code')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Notice message={formError} />
        <ActionButton
          label={t('account.noShop.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </FormCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Store} size="medium" />}
          title={t('account.noShop.setUpShop')}
          detail={t('account.noShop.setUpShopDetail')}
          onPress={() => navigation.navigate('ShopSetup')}
        />
      </ListCard>
      <AccountActions />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingTop: spacing.xxl * 2,
    paddingBottom: spacing.sm,
  },
});

export default NoShopScreen;
