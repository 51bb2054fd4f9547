import Ticket from 'lucide-react-native/icons/ticket';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FormInput} from '../../../components/ui';
import type {LabeledInputProps} from '../../../components/ui/LabeledInput';
import {spacing, typography} from '../../../theme';
import {findCodeIssue} from '../../../utils/codes';
import {useDependencies} from '../../../utils/dependenciesContext';

/** A Vietnamese keyboard would otherwise compose "AS" into "Á". */
const ASCII_KEYBOARDS = {
  ios: 'ascii-capable',
  android: 'visible-password',
} as const;

interface Props<Values extends FieldValues> extends LabeledInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** An invite or sign-in code. Pass its value through `extractCode` before sending it. */
const CodeInput = <Values extends FieldValues>(props: Props<Values>) => {
  const {t} = useTranslation();
  const {device} = useDependencies();

  function getErrorMessage(text: string) {
    const issue = findCodeIssue(text);
    return issue && t(`account.code.${issue}`);
  }

  return (
    <FormInput
      icon={Ticket}
      validate={getErrorMessage}
      keyboardType={ASCII_KEYBOARDS[device.platform]}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.code}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: spacing.xs,
  },
});

export default CodeInput;
