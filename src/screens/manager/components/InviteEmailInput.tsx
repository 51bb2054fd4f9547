import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import EmailInput from '../../shared/EmailInput';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmit: () => void;
}

const InviteEmailInput = <Values extends FieldValues>({
  control,
  name,
  onSubmit,
}: Props<Values>) => {
  const {t} = useTranslation();
  return (
    <EmailInput
      control={control}
      name={name}
      label={t('manage.staff.email')}
      hint={t('manage.staff.emailHint')}
      limits={limits.AddStaffRequest.email}
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
};

export default InviteEmailInput;
