import type {TFunction} from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetTodayQuery} from '../../api/generatedApi';
import DatePickerModal from '../../components/DatePickerModal';
import QueryView from '../../components/QueryView';
import {IconButton, ScreenLayout, Skeleton} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import LiveHeader from '../shared/live/LiveHeader';
import DayContent from './components/DayContent';
import DayStrip from './components/DayStrip';
import {useSelectedDay} from './useSelectedDay';

function formatTitle(t: TFunction, daysAgo = 0): string {
  if (daysAgo > 1) {
    return t('today.daysAgo', {days: daysAgo});
  }
  return t(daysAgo === 1 ? 'today.yesterday' : 'common.tabs.Today');
}

const TodayScreen = () => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const day = useSelectedDay();
  const query = useLiveQuery(useGetTodayQuery({date: day?.date}));
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <ScreenLayout
      header={
        <>
          <LiveHeader
            eyebrow={day && formatDate(day.date, 'long')}
            title={formatTitle(t, day?.daysAgo)}
            trailing={
              <IconButton
                icon={CalendarDays}
                label={t('today.chooseDate')}
                isDisabled={!day}
                onPress={() => setIsPickerVisible(true)}
              />
            }
          />
          {day && (
            <DayStrip
              dates={day.dates}
              selectedDate={day.date}
              onSelect={day.select}
            />
          )}
        </>
      }
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton hasBanner />}>
        {summary => <DayContent summary={summary} selectedDay={day} />}
      </QueryView>
      {day && (
        <DatePickerModal
          isVisible={isPickerVisible}
          title={t('today.chooseDate')}
          value={day.date}
          minimumDate={day.firstDate}
          maximumDate={day.lastDate}
          onChange={day.select}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default TodayScreen;
