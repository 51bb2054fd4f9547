import {useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type AdjustCreditRequest,
  useAdjustCreditMutation,
} from '../../api/generatedApi';
import {limits} from '../../api/generatedLimits';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  FormInput,
  Notice,
  ScreenLayout,
  Stepper,
} from '../../components/ui';
import {useBoardLookups} from '../../hooks/useBoardLookups';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useIdempotentCreate} from '../../hooks/useIdempotentCreate';
import {formatSignedCredit} from '../../i18n/formatters';
import {selectTurnRecord} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import ChoiceChips from './components/ChoiceChips';
import CreditPreviewCard from './components/CreditPreviewCard';

const HALF_TURN = 0.5;
const QUICK_REASONS = ['late', 'passed', 'redo', 'mistake'] as const;

const AdjustCreditScreen = ({
  navigation,
  route,
}: ScreenProps<'AdjustCredit'>) => {
  const {membershipId} = route.params;
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const createRecord = useIdempotentCreate();
  const [adjustCredit] = useAdjustCreditMutation();
  const name = useBoardLookups().getShortName(membershipId);
  const record = useAppSelector(state => selectTurnRecord(state, membershipId));
  // The adjustment's own broadcast must not be added to the preview a second time.
  const [submittedCredit, setSubmittedCredit] = useState<number>();
  const credit = submittedCredit ?? record?.turnCredit ?? 0;

  const form = useForm<AdjustCreditRequest>({
    defaultValues: {amount: HALF_TURN, reason: ''},
  });
  const {field: amount} = useController({
    control: form.control,
    name: 'amount',
  });
  const reason = useWatch({control: form.control, name: 'reason'});

  const {submit, formError, discardGuardProps} = useFormSubmit(form, {
    send(adjustCreditRequest) {
      setSubmittedCredit(credit);
      return createRecord(
        adjustCreditRequest,
        headers =>
          adjustCredit({
            ...headers,
            id: membershipId,
            adjustCreditRequest,
          }).unwrap(),
        saved =>
          t('desk.adjust.done', {
            name,
            amount: formatSignedCredit(saved.amount),
          }),
      );
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <>
      <ScreenLayout
        header={
          <LiveHeader
            title={t('desk.adjust.title')}
            onBack={navigation.goBack}
          />
        }
        footer={
          <>
            <Notice message={formError} />
            <ActionButton
              label={t(
                amount.value > 0 ? 'desk.adjust.add' : 'desk.adjust.subtract',
                {
                  turns: formatTurns(Math.abs(amount.value)),
                },
              )}
              onPress={submit}
            />
          </>
        }>
        <CreditPreviewCard
          displayName={record?.displayName ?? ''}
          credit={credit}
          amount={amount.value}
        />
        <Stepper
          label={t('desk.adjust.amount')}
          value={amount.value}
          {...limits.AdjustCreditRequest.amount}
          step={HALF_TURN}
          formatValue={formatSignedCredit}
          // An amount of 0 is invalid, so a step goes from +½ to −½ and back.
          onChange={value =>
            amount.onChange(value === 0 ? -amount.value : value)
          }
        />
        <ChoiceChips
          label={t('desk.adjust.quickReasons')}
          options={QUICK_REASONS.map(key =>
            t(`desk.adjust.reasons.${key}`),
          ).map(text => ({value: text, label: text}))}
          value={reason}
          onChange={text =>
            form.setValue('reason', text, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
        <FormInput
          control={form.control}
          name="reason"
          label={t('desk.adjust.reason')}
          hint={t('desk.adjust.reasonHint')}
          limits={limits.AdjustCreditRequest.reason}
          hasCounter
        />
      </ScreenLayout>
      <DiscardGuard {...discardGuardProps} />
    </>
  );
};

export default AdjustCreditScreen;
