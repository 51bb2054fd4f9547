import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAddStaffMutation} from '../../api/generatedApi';
import {limits} from '../../api/generatedLimits';
import {
  FormInput,
  Notice,
  SegmentedControl,
  useShowToast,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useIdempotencyKey} from '../../hooks/useIdempotencyKey';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
import InviteEmailInput from './components/InviteEmailInput';

const MODES = ['withPhone', 'noPhone'] as const;

const AddStaffScreen = ({navigation}: ScreenProps<'AddStaff'>) => {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const idempotencyKey = useIdempotencyKey();
  const [addStaff] = useAddStaffMutation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('withPhone');
  const hasPhone = mode === 'withPhone';
  const form = useForm({defaultValues: {displayName: '', email: ''}});

  const submission = useFormSubmit(form, {
    send: ({displayName, email}) =>
      addStaff({
        'idempotency-key': idempotencyKey,
        addStaffRequest: hasPhone ? {displayName, email} : {displayName},
      }).unwrap(),
    onSuccess(member) {
      if (member.inviteCode) {
        navigation.popTo('Staff', {invitee: member});
      } else {
        showToast({
          kind: 'success',
          text: t('manage.staff.added', {name: member.displayName}),
        });
        navigation.popTo('Staff');
      }
    },
    fieldByErrorCode: {ALREADY_ON_STAFF: 'email'},
  });

  return (
    <FormLayout
      title={t('manage.staff.add')}
      submitLabel={t(
        hasPhone ? 'manage.invite.create' : 'manage.staff.addWithoutPhone',
      )}
      submission={submission}>
      <SegmentedControl
        label={t('manage.staff.phoneChoice')}
        options={MODES.map(value => ({
          value,
          label: t(`manage.staff.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <FormInput
        control={form.control}
        name="displayName"
        label={t('manage.staff.name')}
        hint={t('manage.staff.nameHint')}
        limits={limits.AddStaffRequest.displayName}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={hasPhone ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={
          hasPhone ? () => form.setFocus('email') : submission.submit
        }
      />
      {hasPhone ? (
        <InviteEmailInput
          control={form.control}
          name="email"
          onSubmit={submission.submit}
        />
      ) : (
        <Notice
          tone="info"
          icon={Info}
          message={t('manage.staff.noPhoneHint')}
        />
      )}
    </FormLayout>
  );
};

export default AddStaffScreen;
