import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
import StaffNameInput from './components/StaffNameInput';
import {useStaffUpdateSubmit} from './useStaffUpdateSubmit';

const StaffNameScreen = ({route}: ScreenProps<'StaffName'>) => {
  const {t} = useTranslation();
  const {id, displayName} = route.params.member;
  const form = useForm({defaultValues: {displayName}});
  const submission = useStaffUpdateSubmit(id, form);

  return (
    <FormLayout
      title={t('manage.staff.rename')}
      submitLabel={t('common.save')}
      submission={submission}>
      <StaffNameInput
        control={form.control}
        name="displayName"
        membershipId={id}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormLayout>
  );
};

export default StaffNameScreen;
