import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../api/errors';
import {
  type Board,
  useAddWaitlistEntryMutation,
  useAssignTurnMutation,
} from '../../../api/generatedApi';
import DiscardGuard from '../../../components/DiscardGuard';
import {ActionButton, Notice, ScreenLayout} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useIdempotentCreate} from '../../../hooks/useIdempotentCreate';
import {isAvailable} from '../../../utils/rotation';
import CustomerFields, {
  type CustomerValues,
} from '../../shared/assignment/CustomerFields';
import ServiceField from '../../shared/assignment/ServiceField';
import {getTechnicianSelection} from '../technicianSelection';
import TechnicianSection from './TechnicianSection';

interface AssignValues extends CustomerValues {
  serviceId: string;
}

interface Props {
  board: Board;
  header: ReactNode;
  initialMembershipId?: string;
}

const AssignForm = ({
  board: liveBoard,
  header,
  initialMembershipId = '',
}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getShortName} = useBoardLookups();
  const createRecord = useIdempotentCreate();
  const [assignTurn] = useAssignTurnMutation();
  const [addWaitlistEntry] = useAddWaitlistEntryMutation();
  const [chosenId, setChosenId] = useState(initialMembershipId);
  // The assignment's own broadcast must not change the form that sent it.
  const [submittedBoard, setSubmittedBoard] = useState<Board | null>(null);
  const board = submittedBoard ?? liveBoard;

  const form = useForm<AssignValues>({
    defaultValues: {
      serviceId: '',
      source: 'walk_in',
      customerLabel: '',
      note: '',
    },
  });
  const {errors, dirtyFields} = form.formState;
  const [serviceId, source] = useWatch({
    control: form.control,
    name: ['serviceId', 'source'],
  });
  const selection = getTechnicianSelection(board, {
    serviceId,
    chosenId,
    source,
  });
  const {selectedEntry} = selection;
  const isAssignable =
    selectedEntry !== undefined && isAvailable(selectedEntry);

  function sendRequest(values: AssignValues): Promise<unknown> {
    if (isAssignable) {
      const assignTurnRequest = {
        ...values,
        membershipId: selectedEntry.membershipId,
      };
      return createRecord(
        assignTurnRequest,
        headers => assignTurn({...headers, assignTurnRequest}).unwrap(),
        turn => t('assign.assigned', {name: getShortName(turn.membershipId)}),
      );
    }
    const addWaitlistEntryRequest = {
      ...values,
      requestedMembershipId: selectedEntry?.membershipId ?? null,
    };
    return createRecord(
      addWaitlistEntryRequest,
      headers =>
        addWaitlistEntry({...headers, addWaitlistEntryRequest}).unwrap(),
      () => t('assign.waitlisted'),
    );
  }

  const {submit, formError, discardGuardProps} = useFormSubmit(form, {
    send(values) {
      setSubmittedBoard(board);
      return sendRequest(values).catch(error => {
        // A request that timed out may have succeeded, so the next tap must be its replay.
        if (getErrorCode(error) !== 'NO_CONNECTION') {
          setSubmittedBoard(null);
        }
        throw error;
      });
    },
    onSuccess: () => navigation.goBack(),
  });

  const name = selectedEntry && getShortName(selectedEntry.membershipId);
  const waitlistLabel = name
    ? t('assign.waitFor', {name})
    : t('assign.addToWaitlist');

  return (
    <FormProvider {...form}>
      <ScreenLayout
        header={header}
        footer={
          <>
            <Notice message={errors.serviceId?.message ?? formError} />
            {selection.isChosenUnavailable && !formError && (
              <Notice
                tone="warning"
                message={t('assign.noLongerAvailable', {
                  name: getShortName(chosenId),
                })}
              />
            )}
            <ActionButton
              label={isAssignable ? t('assign.submit', {name}) : waitlistLabel}
              onPress={submit}
            />
          </>
        }>
        <ServiceField />
        <TechnicianSection
          selection={selection}
          service={board.services.find(({id}) => id === serviceId)}
          waitlist={board.waitlist}
          onSelect={setChosenId}
        />
        <CustomerFields />
      </ScreenLayout>
      <DiscardGuard
        {...discardGuardProps}
        isDirty={!!(dirtyFields.customerLabel || dirtyFields.note)}
      />
    </FormProvider>
  );
};

export default AssignForm;
