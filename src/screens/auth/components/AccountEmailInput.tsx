import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generatedLimits';
import EmailInput from '../../shared/EmailInput';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Moves the focus to the next field. */
  onSubmitEditing: () => void;
}

/** The account's email, which password managers store as its username. */
const AccountEmailInput = <Values extends FieldValues>(
  props: Props<Values>,
) => {
  const {t} = useTranslation();
  return (
    <EmailInput
      label={t('account.email')}
      limits={{...limits.SignInRequest.email, minLength: 1}}
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
};

export default AccountEmailInput;
