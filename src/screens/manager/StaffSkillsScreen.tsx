import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, ChoiceRow, ColorDot, ListCard} from '../../components/ui';
import {
  selectActiveServices,
  selectTurnRecord,
} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import FormLayout from './components/FormLayout';
import {useStaffUpdateSubmit} from './useStaffUpdateSubmit';

const StaffSkillsScreen = ({route}: ScreenProps<'StaffSkills'>) => {
  const {t} = useTranslation();
  const {id, displayName, excludedServiceIds} = route.params.member;
  const services = useAppSelector(selectActiveServices);
  const form = useForm({defaultValues: {excludedServiceIds}});
  const currentIds =
    useAppSelector(state => selectTurnRecord(state, id)?.excludedServiceIds) ??
    excludedServiceIds;
  // Only this form's toggles are applied to the current list, so another manager's edit survives.
  const submission = useStaffUpdateSubmit(
    id,
    form,
    ({excludedServiceIds: editedIds}) => {
      const isToggled = (serviceId: string) =>
        editedIds.includes(serviceId) !==
        excludedServiceIds.includes(serviceId);
      return {
        excludedServiceIds: [
          ...currentIds.filter(serviceId => !isToggled(serviceId)),
          ...editedIds.filter(isToggled),
        ].sort(),
      };
    },
  );
  const {field} = useController({
    control: form.control,
    name: 'excludedServiceIds',
  });

  // The server stores the ids sorted, so a toggle that is undone leaves the form unchanged.
  function toggleService(serviceId: string) {
    field.onChange(
      field.value.includes(serviceId)
        ? field.value.filter(excludedId => excludedId !== serviceId)
        : [...field.value, serviceId].sort(),
    );
  }

  return (
    <FormLayout
      title={t('manage.skills.title')}
      submitLabel={t('common.save')}
      submission={submission}>
      <AppText variant="lead">
        {t('manage.skills.explanation', {name: displayName})}
      </AppText>
      <ListCard>
        {services.map(service => (
          <ChoiceRow
            key={service.id}
            role="checkbox"
            leading={<ColorDot color={service.colorHex} size={14} />}
            title={service.name}
            isSelected={!field.value.includes(service.id)}
            onPress={() => toggleService(service.id)}
          />
        ))}
      </ListCard>
    </FormLayout>
  );
};

export default StaffSkillsScreen;
