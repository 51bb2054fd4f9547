import Mail from 'lucide-react-native/icons/mail';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import {FormInput} from '../../../components/ui';
import {isEmailAddress} from '../../../utils/email';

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
    <FormInput
      control={control}
      name={name}
      label={t('manage.staff.email')}
      hint={t('manage.staff.emailHint')}
      icon={Mail}
      limits={limits.AddStaffRequest.email}
      validate={text =>
        isEmailAddress(text) ? undefined : t('account.emailInvalid')
      }
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
};

export default InviteEmailInput;
