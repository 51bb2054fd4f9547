import type {Today} from '../../../api/generatedApi';
import {Card} from '../../../components/ui';
import {getWorkTotals} from '../../../utils/workedTime';
import WorkTotalsRow from '../../shared/shifts/WorkTotalsRow';
import {useSummaryNow} from '../useSummaryNow';
import ShiftTimeline from './ShiftTimeline';

interface Props {
  summary: Today;
}

const DayTotalsCard = ({summary}: Props) => {
  const nowMs = useSummaryNow(summary);
  return (
    <Card>
      <WorkTotalsRow totals={getWorkTotals(summary.shifts, nowMs)} />
      {summary.shifts.map(shift => (
        <ShiftTimeline
          key={shift.id}
          shift={shift}
          turns={summary.turns}
          nowMs={nowMs}
        />
      ))}
    </Card>
  );
};

export default DayTotalsCard;
