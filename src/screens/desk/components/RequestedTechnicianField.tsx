import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {selectShortNamesById} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import type {WaitlistValues} from '../waitlistValues';
import ChoiceChips from './ChoiceChips';

/** Required for a request, optional for an appointment and hidden for a walk-in. */
const RequestedTechnicianField = () => {
  const {t} = useTranslation();
  const shortNamesById = useAppSelector(selectShortNamesById);
  const {control} = useFormContext<WaitlistValues>();
  const source = useWatch({control, name: 'source'});
  const {field} = useController({
    control,
    name: 'requestedId',
    rules: {
      validate: (id, values) =>
        id !== '' ||
        values.source !== 'customer_request' ||
        t('desk.waitlist.chooseRequested'),
    },
  });

  if (source === 'walk_in') {
    return null;
  }
  // Alphabetical, so a change of the rotation does not move a chip during a press.
  const options = [...shortNamesById]
    .map(([value, label]) => ({value, label}))
    .sort((a, b) => a.label.localeCompare(b.label));
  const anyone = {value: '', label: t('desk.waitlist.anyone')};
  return (
    <ChoiceChips
      label={t('desk.waitlist.requested')}
      options={source === 'appointment' ? [anyone, ...options] : options}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default RequestedTechnicianField;
