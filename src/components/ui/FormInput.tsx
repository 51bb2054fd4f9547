import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {countCharacters} from '../../utils/text';
import LabeledInput, {type LabeledInputProps} from './LabeledInput';

interface Props<Values extends FieldValues> extends LabeledInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The server's limits for this field, from `generatedLimits.ts`. */
  limits?: {minLength?: number; maxLength?: number};
  /** Returns the error message for `text`, or undefined if it is valid. */
  validate?: (text: string, values: Values) => string | undefined;
  /** A field whose `validate` reads this one, so it is validated again with it. */
  dependentField?: FieldPathByValue<Values, string>;
  hasCounter?: boolean;
}

/** A text field of a react-hook-form form. Text over the limit is kept and reported, never cut. */
const FormInput = <Values extends FieldValues>({
  control,
  name,
  limits: {minLength = 0, maxLength = Infinity} = {},
  validate,
  dependentField,
  hasCounter = false,
  ...inputProps
}: Props<Values>) => {
  const {t} = useTranslation();

  // The server does not trim or normalize a password.
  const getLength = (text: string) =>
    inputProps.secureTextEntry ? [...text].length : countCharacters(text);

  function getErrorMessage(text: string, values: Values): string | undefined {
    const length = getLength(text);
    if (length < minLength) {
      return length === 0
        ? t('common.field.required')
        : t('common.field.tooShort', {count: minLength});
    }
    if (length > maxLength) {
      return t('common.field.tooLong', {count: maxLength});
    }
    return validate?.(text, values);
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: (text, values) => getErrorMessage(text, values) ?? true,
      deps: dependentField,
    },
  });

  return (
    <LabeledInput
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      detail={hasCounter ? `${getLength(field.value)}/${maxLength}` : undefined}
      {...inputProps}
    />
  );
};

export default FormInput;
