import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useAddWaitlistEntryMutation,
  useUpdateWaitlistEntryMutation,
} from '../../api/generatedApi';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  Notice,
  ScreenLayout,
  useShowToast,
} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useIdempotentCreate} from '../../hooks/useIdempotentCreate';
import {selectActiveServices, selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import {getChangedValues} from '../../utils/changedValues';
import CustomerFields from '../shared/assignment/CustomerFields';
import NoServicesMessage from '../shared/assignment/NoServicesMessage';
import ServiceField from '../shared/assignment/ServiceField';
import LiveHeader from '../shared/live/LiveHeader';
import AssignCustomerButton from './components/AssignCustomerButton';
import RemoveCustomerButton from './components/RemoveCustomerButton';
import RequestedTechnicianField from './components/RequestedTechnicianField';
import {buildWaitlistRequest, getWaitlistValues} from './waitlistValues';

/** Adds a customer to the waitlist, or edits, assigns or removes the one in the route. */
const WaitingCustomerScreen = ({
  navigation,
  route,
}: ScreenProps<'WaitingCustomer'>) => {
  const {customer} = route.params;
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const showToast = useShowToast();
  const createRecord = useIdempotentCreate();
  const [addEntry] = useAddWaitlistEntryMutation();
  const [updateEntry] = useUpdateWaitlistEntryMutation();
  const services = useAppSelector(selectActiveServices);
  const currentCustomer = useAppSelector(state =>
    selectBoard(state)?.waitlist.find(({id}) => id === customer?.id),
  );
  const isClosed = customer !== undefined && !currentCustomer;

  const form = useForm({defaultValues: getWaitlistValues(customer)});
  const {errors} = form.formState;
  const source = useWatch({control: form.control, name: 'source'});

  const {submit, formError, discardGuardProps} = useFormSubmit(form, {
    async send(values) {
      const request = buildWaitlistRequest(values);
      if (!customer) {
        await createRecord(
          request,
          headers =>
            addEntry({...headers, addWaitlistEntryRequest: request}).unwrap(),
          () => t('assign.waitlisted'),
        );
        return;
      }
      const initialRequest = buildWaitlistRequest(getWaitlistValues(customer));
      await updateEntry({
        id: customer.id,
        updateWaitlistEntryRequest: getChangedValues(initialRequest, request),
      }).unwrap();
      showToast({kind: 'success', text: t('desk.waitlist.saved')});
    },
    onSuccess: () => navigation.goBack(),
  });

  function closeWithoutPrompt() {
    discardGuardProps.isSavedRef.current = true;
    navigation.goBack();
  }

  const header = (
    <LiveHeader
      eyebrow={
        customer &&
        t('desk.waitlist.since', {time: formatTime(customer.createdAt)})
      }
      title={t(customer ? 'desk.waitlist.editTitle' : 'desk.waitlist.addTitle')}
      onBack={navigation.goBack}
      trailing={
        customer && (
          <RemoveCustomerButton
            customer={customer}
            onRemoved={closeWithoutPrompt}
          />
        )
      }
    />
  );

  if (services.length === 0) {
    return (
      <ScreenLayout header={header}>
        <NoServicesMessage />
      </ScreenLayout>
    );
  }
  const requestedError =
    source === 'customer_request' ? errors.requestedId?.message : undefined;
  return (
    <FormProvider {...form}>
      <ScreenLayout
        header={header}
        footer={
          <>
            <Notice
              message={errors.serviceId?.message ?? requestedError ?? formError}
            />
            {isClosed && !formError && (
              <Notice
                tone="warning"
                message={t('errors.WAITLIST_ENTRY_CLOSED')}
              />
            )}
            {customer && !discardGuardProps.isDirty ? (
              <AssignCustomerButton
                customer={customer}
                proposedId={currentCustomer?.proposedMembershipId}
                isDisabled={isClosed}
                onAssigned={navigation.goBack}
              />
            ) : (
              <ActionButton
                label={t(customer ? 'common.save' : 'assign.addToWaitlist')}
                isDisabled={isClosed}
                onPress={submit}
              />
            )}
          </>
        }>
        <ServiceField />
        <CustomerFields>
          <RequestedTechnicianField />
        </CustomerFields>
      </ScreenLayout>
      <DiscardGuard {...discardGuardProps} />
    </FormProvider>
  );
};

export default WaitingCustomerScreen;
