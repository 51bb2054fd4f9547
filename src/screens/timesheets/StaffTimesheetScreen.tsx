import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {
  type StaffTimesheet,
  useGetStaffTimesheetQuery,
} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  EmptyMessage,
  ScreenLayout,
  Section,
  Skeleton,
} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import ShiftCard from './components/ShiftCard';
import TotalsCard from './components/TotalsCard';
import {useShopCalendar} from './useShopCalendar';

const StaffTimesheetScreen = ({
  navigation,
  route,
}: ScreenProps<'StaffTimesheet'>) => {
  const {membershipId, displayName, from, to} = route.params;
  const {t} = useTranslation();
  const {formatDate, formatDuration} = useFormatters();
  const {getToday} = useShopCalendar();
  const query = useLiveQuery(
    useGetStaffTimesheetQuery({id: membershipId, from, to}),
  );

  const formatDay = (date: string) => formatDate(date, 'long');

  function openNewShift() {
    const today = getToday();
    navigation.navigate('ShiftEditor', {
      membershipId,
      displayName,
      date: to < today ? to : today,
    });
  }

  function renderTimesheet(timesheet: StaffTimesheet) {
    const workedDays = timesheet.days
      .filter(day => day.shifts.length > 0)
      .reverse();
    return (
      <>
        <TotalsCard totals={timesheet} days={timesheet.days} />
        {workedDays.length === 0 && (
          <EmptyMessage
            icon={CalendarOff}
            title={t('timesheets.empty.title')}
            message={t('timesheets.empty.staffMessage')}
          />
        )}
        {workedDays.map(({date, workedMin, shifts}) => (
          <Section
            key={date}
            title={formatDay(date)}
            detail={formatDuration(workedMin)}>
            {shifts.map(shift => (
              <ShiftCard
                key={shift.id}
                shift={shift}
                onPress={() =>
                  navigation.navigate('ShiftEditor', {shiftId: shift.id})
                }
              />
            ))}
          </Section>
        ))}
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <LiveHeader
          eyebrow={t('timesheets.staff.eyebrow')}
          title={displayName}
          onBack={navigation.goBack}
        />
      }
      footer={
        <ActionButton
          variant="secondary"
          icon={Plus}
          label={t('timesheets.editor.addTitle')}
          onPress={openNewShift}
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton hasBanner />}>
        {renderTimesheet}
      </QueryView>
    </ScreenLayout>
  );
};

export default StaffTimesheetScreen;
