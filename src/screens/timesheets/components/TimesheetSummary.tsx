import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {Timesheet} from '../../../api/generatedApi';
import {
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Section,
} from '../../../components/ui';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {joinDetails} from '../../../utils/text';
import {sumDays} from '../barChart';
import {useShopCalendar} from '../useShopCalendar';
import StaffTotalsRow from './StaffTotalsRow';
import TotalsCard from './TotalsCard';

interface Props {
  timesheet: Timesheet;
}

const TimesheetSummary = ({timesheet}: Props) => {
  const {from, to, attentionShifts, staff} = timesheet;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {formatDay} = useShopCalendar();

  const sortedRows = [
    ...staff.filter(row => row.workedMin > 0),
    ...staff.filter(row => row.workedMin === 0),
  ];
  const listFlaggedDates = (membershipId: string) =>
    attentionShifts
      .filter(shift => shift.membershipId === membershipId)
      .map(shift => shift.date);

  return (
    <>
      {attentionShifts.length > 0 && (
        <Section
          title={t('timesheets.attention.title')}
          detail={String(attentionShifts.length)}>
          <ListCard>
            {attentionShifts.map(shift => (
              <ListRow
                key={shift.id}
                leading={
                  !isNarrow && <IconTile icon={TriangleAlert} tone="warning" />
                }
                title={shift.displayName}
                detail={joinDetails(
                  shift.attentionReason &&
                    t(`timesheets.attention.${shift.attentionReason}`),
                  formatDay(shift.date),
                )}
                onPress={() =>
                  navigation.navigate('ShiftEditor', {shiftId: shift.id})
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      <TotalsCard totals={timesheet} days={sumDays(staff)} />
      {timesheet.workedMin === 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t('timesheets.empty.shopMessage')}
        />
      )}
      <Section
        title={t('timesheets.staff.title')}
        detail={String(staff.length)}>
        <ListCard>
          {sortedRows.map(row => (
            <StaffTotalsRow
              key={row.membershipId}
              row={row}
              flaggedDates={listFlaggedDates(row.membershipId)}
              onPress={() =>
                navigation.navigate('StaffTimesheet', {
                  membershipId: row.membershipId,
                  displayName: row.displayName,
                  from,
                  to,
                })
              }
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
};

export default TimesheetSummary;
