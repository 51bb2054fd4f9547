import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState} from 'react';
import {useController, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocationFix} from '../../../api/generatedApi';
import {
  ActionButton,
  Card,
  FormInput,
  Notice,
  Section,
} from '../../../components/ui';
import {
  type LocationProblem,
  useLocationFix,
} from '../../../hooks/useLocationFix';
import {spacing} from '../../../theme';
import type {Coordinates} from '../../../types/location';
import LocationProblemCard from '../../shared/clockIn/LocationProblemCard';
import {formatCoordinates, parseCoordinates} from '../coordinates';
import type {ShopFormValues} from '../shopForm';
import {isFarFromTimeZone} from '../timeZones';
import {useTimeZone} from '../useTimeZone';
import RadiusSlider from './RadiusSlider';
import ZonePreview from './ZonePreview';

/** The smallest radius: a centre that is further off can leave the shop outside its own zone. */
const MAX_ACCURACY_M = 50;

interface Props {
  form: UseFormReturn<ShopFormValues>;
}

const ZoneFields = ({form: {control, setValue}}: Props) => {
  const {t} = useTranslation();
  const readFix = useLocationFix();
  const [fix, setFix] = useState<LocationFix>();
  const [locationProblem, setLocationProblem] =
    useState<LocationProblem | null>(null);
  const [coordinates, timeZoneName] = useWatch({
    control,
    name: ['coordinates', 'timeZone'],
  });
  const {field: radiusField} = useController({control, name: 'radiusM'});
  const timeZone = useTimeZone(timeZoneName);
  const {center} = parseCoordinates(coordinates);

  async function fillInCurrentLocation() {
    const result = await readFix();
    setLocationProblem(result.problem ?? null);
    if (result.fix) {
      setFix(result.fix);
      setValue('coordinates', formatCoordinates(result.fix), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function validateCoordinates(text: string) {
    const {problem} = parseCoordinates(text);
    return problem && t(`manage.zone.problem.${problem}`);
  }

  function describeCenter({lat, lng}: Coordinates) {
    return t('manage.zone.readAs', {
      latitude: Math.abs(lat).toFixed(4),
      latHemisphere: t(lat < 0 ? 'manage.zone.south' : 'manage.zone.north'),
      longitude: Math.abs(lng).toFixed(4),
      lngHemisphere: t(lng < 0 ? 'manage.zone.west' : 'manage.zone.east'),
    });
  }

  function getFixWarning() {
    if (!fix || formatCoordinates(fix) !== coordinates) {
      return undefined;
    }
    const accuracyM = Math.round(fix.accuracy ?? -1);
    if (accuracyM < 0) {
      return t('manage.zone.unknownAccuracy');
    }
    return accuracyM > MAX_ACCURACY_M
      ? t('manage.zone.poorFix', {accuracyM})
      : undefined;
  }

  return (
    <Section title={t('manage.zone.title')}>
      <Card style={styles.card}>
        <ZonePreview center={center} radiusM={radiusField.value} />
        <View style={styles.fields}>
          <ActionButton
            variant="secondary"
            size="small"
            icon={LocateFixed}
            label={t('manage.zone.useLocation')}
            onPress={fillInCurrentLocation}
          />
          {locationProblem && (
            <LocationProblemCard
              problem={locationProblem}
              onRecheck={setLocationProblem}
            />
          )}
          <Notice tone="warning" message={getFixWarning()} />
          <FormInput
            control={control}
            name="coordinates"
            label={t('manage.zone.coordinates')}
            hint={
              center ? describeCenter(center) : t('manage.zone.coordinatesHint')
            }
            validate={validateCoordinates}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {center && timeZone && isFarFromTimeZone(center.lng, timeZone) && (
            <Notice tone="warning" message={t('manage.zone.farFromTimeZone')} />
          )}
          <RadiusSlider
            radiusM={radiusField.value}
            onChange={radiusField.onChange}
          />
        </View>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  fields: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm},
});

export default ZoneFields;
