import {skipToken} from '@reduxjs/toolkit/query';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetTimesheetQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  ScreenLayout,
  SegmentedControl,
  Skeleton,
} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import {addDays} from '../../utils/time';
import LiveHeader from '../shared/live/LiveHeader';
import RangeFields from './components/RangeFields';
import TimesheetSummary from './components/TimesheetSummary';
import {type DateRange, findRangeProblem, getWeek} from './dateRange';
import {useShopCalendar} from './useShopCalendar';
import {useTimesheetExport} from './useTimesheetExport';

const PERIODS = ['thisWeek', 'lastWeek', 'custom'] as const;

type Period = (typeof PERIODS)[number];

const TimesheetsScreen = ({navigation}: ScreenProps<'Timesheets'>) => {
  const {t} = useTranslation();
  const today = useShopCalendar().getToday();
  const exportRange = useTimesheetExport();
  const [period, setPeriod] = useState<Period>('thisWeek');
  const [customRange, setCustomRange] = useState<DateRange>();

  const thisWeek = getWeek(today);
  const lastWeek = getWeek(addDays(today, -7));
  const custom = customRange ?? {from: lastWeek.from, to: today};
  const range = {thisWeek, lastWeek, custom}[period];
  const isValid = !findRangeProblem(range);
  const query = useLiveQuery(useGetTimesheetQuery(isValid ? range : skipToken));

  return (
    <ScreenLayout
      header={
        <LiveHeader title={t('timesheets.title')} onBack={navigation.goBack} />
      }
      footer={
        <ActionButton
          icon={Share}
          label={t('timesheets.export.action')}
          isDisabled={!isValid}
          onPress={() => exportRange(range)}
        />
      }
      onRefresh={async () => isValid && query.refetch()}>
      <SegmentedControl
        label={t('timesheets.period.label')}
        options={PERIODS.map(value => ({
          value,
          label: t(`timesheets.period.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'custom' && (
        <RangeFields range={range} onChange={setCustomRange} />
      )}
      {isValid && (
        <QueryView query={query} skeleton={<Skeleton hasBanner />}>
          {timesheet => <TimesheetSummary timesheet={timesheet} />}
        </QueryView>
      )}
    </ScreenLayout>
  );
};

export default TimesheetsScreen;
