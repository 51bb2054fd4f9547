import Mail from 'lucide-react-native/icons/mail';
import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormInput} from '../../components/ui';
import {isEmailAddress} from '../../utils/email';

const EmailInput = <Values extends FieldValues>(
  props: ComponentProps<typeof FormInput<Values>>,
) => {
  const {t} = useTranslation();

  return (
    <FormInput
      icon={Mail}
      validate={text =>
        isEmailAddress(text) ? undefined : t('account.emailInvalid')
      }
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailInput;
