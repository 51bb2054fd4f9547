import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../api/generatedLimits';
import {FormInput} from '../../components/ui';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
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
      <FormInput
        control={form.control}
        name="displayName"
        label={t('manage.staff.name')}
        hint={t('manage.staff.nameHint')}
        limits={limits.UpdateStaffRequest.displayName}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormLayout>
  );
};

export default StaffNameScreen;
