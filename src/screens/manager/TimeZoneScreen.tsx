import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type TimeZone, useListTimeZonesQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  AppText,
  ChoiceRow,
  EmptyMessage,
  LabeledInput,
  ListCard,
  ScreenHeader,
  ScreenLayout,
  Section,
} from '../../components/ui';
import type {ScreenProps} from '../../types/navigation';
import {useDependencies} from '../../utils/dependenciesContext';
import {joinDetails} from '../../utils/text';
import {
  findTimeZone,
  formatUtcOffset,
  getCityName,
  searchTimeZones,
  suggestTimeZones,
} from './timeZones';

const MAX_ROW_COUNT = 40;

const TimeZoneScreen = ({navigation, route}: ScreenProps<'TimeZone'>) => {
  const {t} = useTranslation();
  const {selectedName} = route.params;
  const phoneZoneName = useDependencies().device.getTimeZone();
  const query = useListTimeZonesQuery();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  function renderZones(allZones: TimeZone[]) {
    const selectedZone = findTimeZone(allZones, selectedName);
    const phoneZone = findTimeZone(allZones, phoneZoneName);
    const zones = isSearching
      ? searchTimeZones(allZones, searchText)
      : suggestTimeZones(allZones, [selectedName, phoneZoneName]);

    if (zones.length === 0) {
      return (
        <EmptyMessage
          icon={SearchX}
          title={t('manage.timeZone.empty.title')}
          message={t('manage.timeZone.empty.message')}
        />
      );
    }
    return (
      <Section
        title={t(
          isSearching ? 'manage.timeZone.results' : 'manage.timeZone.suggested',
        )}>
        <ListCard role="radiogroup" aria-label={t('manage.timeZone.title')}>
          {zones.slice(0, MAX_ROW_COUNT).map(zone => (
            <ChoiceRow
              key={zone.name}
              title={`${getCityName(zone.name)}, ${zone.countryName}`}
              detail={joinDetails(
                zone.longName,
                formatUtcOffset(zone.offsetMin),
                zone === phoneZone && t('manage.timeZone.thisPhone'),
              )}
              isSelected={zone === selectedZone}
              onPress={() =>
                navigation.popTo('ShopSetup', {timeZone: zone.name})
              }
            />
          ))}
        </ListCard>
        {zones.length > MAX_ROW_COUNT && (
          <AppText variant="secondary" isCentered>
            {t('manage.timeZone.hasMore')}
          </AppText>
        )}
      </Section>
    );
  }

  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader
            title={t('manage.timeZone.title')}
            onBack={navigation.goBack}
          />
          <LabeledInput
            label={t('manage.timeZone.search')}
            icon={Search}
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            enterKeyHint="search"
          />
        </>
      }>
      <QueryView query={query}>{renderZones}</QueryView>
    </ScreenLayout>
  );
};

export default TimeZoneScreen;
