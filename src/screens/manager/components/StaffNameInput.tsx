import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useListStaffQuery} from '../../../api/generatedApi';
import {limits} from '../../../api/generatedLimits';
import {FormInput} from '../../../components/ui';
import {isSameText} from '../../../utils/text';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormInput<Values>>,
  'label'
> & {
  /** The member who is being renamed. */
  membershipId?: string;
};

/** Refuses another member's name, since the Board tells people apart by name alone. */
const StaffNameInput = <Values extends FieldValues>({
  membershipId,
  ...inputProps
}: Props<Values>) => {
  const {t} = useTranslation();
  const {data: staff = []} = useListStaffQuery();

  function getDuplicateMessage(text: string) {
    const duplicate = staff.find(
      ({id, displayName}) =>
        id !== membershipId && isSameText(displayName, text),
    );
    return (
      duplicate && t('manage.staff.nameTaken', {name: duplicate.displayName})
    );
  }

  return (
    <FormInput
      label={t('manage.staff.name')}
      hint={t('manage.staff.nameHint')}
      limits={limits.AddStaffRequest.displayName}
      validate={getDuplicateMessage}
      autoCapitalize="words"
      autoCorrect={false}
      {...inputProps}
    />
  );
};

export default StaffNameInput;
