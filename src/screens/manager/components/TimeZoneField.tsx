import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Section,
} from '../../../components/ui';
import {joinDetails} from '../../../utils/text';
import type {ShopFormValues} from '../shopForm';
import {formatUtcOffset, getCityName} from '../timeZones';
import {useTimeZone} from '../useTimeZone';

interface Props {
  control: Control<ShopFormValues>;
}

const TimeZoneField = ({control}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field, fieldState} = useController({control, name: 'timeZone'});
  const zone = useTimeZone(field.value);

  return (
    <Section title={t('manage.timeZone.title')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Globe} />}
          title={getCityName(field.value)}
          detail={
            zone && joinDetails(zone.longName, formatUtcOffset(zone.offsetMin))
          }
          onPress={() =>
            navigation.navigate('TimeZone', {selectedName: field.value})
          }
        />
      </ListCard>
      <Notice message={fieldState.error && t('manage.timeZone.unknown')} />
      <AppText variant="secondary">{t('manage.timeZone.hint')}</AppText>
    </Section>
  );
};

export default TimeZoneField;
