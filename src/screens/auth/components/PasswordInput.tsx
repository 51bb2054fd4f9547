import Lock from 'lucide-react-native/icons/lock';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import {FormInput} from '../../../components/ui';
import type {LabeledInputProps} from '../../../components/ui/LabeledInput';

const NEW_LIMITS = limits.RegisterRequest.password;
/** iOS generates its suggested password from these rules. */
const PASSWORD_RULES = `minlength: ${NEW_LIMITS.minLength}; maxlength: ${NEW_LIMITS.maxLength};`;

interface Props<Values extends FieldValues> extends LabeledInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Applies the length rule, and lets a password manager suggest and save the password. */
  isNew?: boolean;
}

const PasswordInput = <Values extends FieldValues>({
  isNew = false,
  ...inputProps
}: Props<Values>) => {
  const {t} = useTranslation();
  return (
    <FormInput
      icon={Lock}
      limits={isNew ? NEW_LIMITS : limits.SignInRequest.password}
      hint={
        isNew
          ? t('account.passwordHint', {minLength: NEW_LIMITS.minLength})
          : undefined
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? PASSWORD_RULES : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...inputProps}
    />
  );
};

export default PasswordInput;
