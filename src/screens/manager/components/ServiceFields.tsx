import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Service, UpdateServiceRequest} from '../../../api/generatedApi';
import {limits} from '../../../api/generatedLimits';
import {
  AppText,
  FormInput,
  SegmentedControl,
  ServiceChip,
  Stepper,
} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatCredit} from '../../../i18n/formatters';
import {spacing} from '../../../theme';
import ColorPicker from './ColorPicker';

const DURATION_STEP_MIN = 5;
const WEIGHT_OPTIONS = ([0, 0.5, 1, 1.5, 2] as const).map(value => ({
  value,
  label: formatCredit(value),
}));
const WEIGHT_NAMES = {
  0: 'none',
  0.5: 'half',
  1: 'one',
  1.5: 'oneAndHalf',
  2: 'two',
} as const;

export type ServiceFormValues = Required<UpdateServiceRequest>;

interface Props {
  control: Control<ServiceFormValues>;
  /** The shop's other unarchived services. */
  otherServices: Service[];
}

const ServiceFields = ({control, otherServices}: Props) => {
  const {t} = useTranslation();
  const {formatMinutes, formatNames} = useFormatters();
  const name = useWatch({control, name: 'name'}).trim();
  const {field: color} = useController({control, name: 'colorHex'});
  const {field: duration} = useController({control, name: 'durationMin'});
  const {field: weight} = useController({control, name: 'turnWeight'});
  const sameColorNames = otherServices
    .filter(service => service.colorHex === color.value)
    .map(service => service.name);

  return (
    <>
      <FormInput
        control={control}
        name="name"
        label={t('manage.services.name')}
        limits={limits.CreateServiceRequest.name}
        hasCounter
        autoCapitalize="words"
      />
      <View style={styles.field}>
        <ColorPicker
          value={color.value}
          onChange={color.onChange}
          preview={
            !!name && <ServiceChip label={name} colorHex={color.value} />
          }
        />
        {sameColorNames.length > 0 && (
          <AppText variant="secondary">
            {t('manage.services.colorShared', {
              names: formatNames(sameColorNames, 'services'),
            })}
          </AppText>
        )}
      </View>
      <Stepper
        label={t('manage.services.duration')}
        {...limits.CreateServiceRequest.durationMin}
        step={DURATION_STEP_MIN}
        value={duration.value}
        formatValue={formatMinutes}
        onChange={duration.onChange}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('manage.services.weight')}</AppText>
        <SegmentedControl
          label={t('manage.services.weight')}
          options={WEIGHT_OPTIONS}
          value={weight.value}
          onChange={weight.onChange}
        />
        <AppText variant="secondary" aria-live="polite">
          {t(`manage.services.weightHint.${WEIGHT_NAMES[weight.value]}`)}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default ServiceFields;
