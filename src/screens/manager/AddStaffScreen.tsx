import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAddStaffMutation} from '../../api/generatedApi';
import {Notice, SegmentedControl} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useIdempotentCreate} from '../../hooks/useIdempotentCreate';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
import InviteEmailInput from './components/InviteEmailInput';
import StaffNameInput from './components/StaffNameInput';

const MODES = ['withPhone', 'noPhone'] as const;

const AddStaffScreen = ({navigation}: ScreenProps<'AddStaff'>) => {
  const {t} = useTranslation();
  const createRecord = useIdempotentCreate();
  const [addStaff] = useAddStaffMutation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('withPhone');
  const hasPhone = mode === 'withPhone';
  const form = useForm({defaultValues: {displayName: '', email: ''}});

  const submission = useFormSubmit(form, {
    send({displayName, email}) {
      const addStaffRequest = hasPhone ? {displayName, email} : {displayName};
      return createRecord(
        addStaffRequest,
        headers => addStaff({...headers, addStaffRequest}).unwrap(),
        member =>
          member.inviteCode
            ? undefined
            : t('manage.staff.added', {name: member.displayName}),
      );
    },
    onSuccess: member =>
      navigation.popTo(
        'Staff',
        member.inviteCode ? {invitee: member} : undefined,
      ),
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
      <StaffNameInput
        control={form.control}
        name="displayName"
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
