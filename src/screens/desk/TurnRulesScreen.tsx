import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateShopMutation} from '../../api/generatedApi';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  Notice,
  ScreenLayout,
  useShowToast,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {selectShop} from '../../redux/session/selectors';
import {refreshAccount} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import {getChangedValues} from '../../utils/changedValues';
import LiveHeader from '../shared/live/LiveHeader';
import ServiceRulesSection from './components/ServiceRulesSection';
import TurnRuleFields, {type TurnRuleValues} from './components/TurnRuleFields';

const TurnRulesScreen = ({navigation}: ScreenProps<'TurnRules'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const shop = useAppSelector(selectShop);
  const [updateShop] = useUpdateShopMutation();

  const [initialValues] = useState<Partial<TurnRuleValues>>({
    requestCountsAsTurn: shop?.requestCountsAsTurn,
    appointmentCountsAsTurn: shop?.appointmentCountsAsTurn,
    lateArrivalPolicy: shop?.lateArrivalPolicy,
    maxConcurrentAutoBreaks: shop?.maxConcurrentAutoBreaks,
  });
  const form = useForm<TurnRuleValues>({defaultValues: initialValues});
  const {submit, formError, discardGuardProps} = useFormSubmit(form, {
    send: values =>
      updateShop({
        updateShopRequest: getChangedValues(initialValues, values),
      }).unwrap(),
    async onSuccess() {
      await dispatch(refreshAccount());
      showToast({kind: 'success', text: t('desk.rules.saved')});
      navigation.goBack();
    },
  });

  return (
    <>
      <ScreenLayout
        header={
          <LiveHeader
            title={t('desk.rules.title')}
            onBack={navigation.goBack}
          />
        }
        footer={
          <>
            <Notice message={formError} />
            <ActionButton
              label={t('common.save')}
              isDisabled={!discardGuardProps.isDirty}
              onPress={submit}
            />
          </>
        }>
        <TurnRuleFields control={form.control} />
        <ServiceRulesSection />
      </ScreenLayout>
      <DiscardGuard {...discardGuardProps} />
    </>
  );
};

export default TurnRulesScreen;
