import Mail from 'lucide-react-native/icons/mail';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import {FormInput} from '../../../components/ui';
import {isEmailAddress} from '../../../utils/email';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Moves the focus to the next field. */
  onSubmitEditing: () => void;
}

/** The account's email, which password managers store as its username. */
const EmailInput = <Values extends FieldValues>(props: Props<Values>) => {
  const {t} = useTranslation();
  return (
    <FormInput
      label={t('account.email')}
      icon={Mail}
      limits={{...limits.SignInRequest.email, minLength: 1}}
      validate={text =>
        isEmailAddress(text) ? undefined : t('account.emailInvalid')
      }
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
};

export default EmailInput;
