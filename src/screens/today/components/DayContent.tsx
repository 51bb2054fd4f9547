import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Today} from '../../../api/generatedApi';
import {Notice, Section, ServiceChip} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';
import ShiftCorrectionCard from '../../shared/shifts/ShiftCorrectionCard';
import ShiftEventList from '../../shared/shifts/ShiftEventList';
import {getShiftEvents, getTurnEvent} from '../../shared/shifts/shiftEvents';
import type {SelectedDay} from '../useSelectedDay';
import DayTotalsCard from './DayTotalsCard';
import EmptyDay from './EmptyDay';
import WeekTotalCard from './WeekTotalCard';

interface Props {
  summary: Today;
  selectedDay: SelectedDay | undefined;
}

const DayContent = ({summary, selectedDay}: Props) => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {date, shifts, turns, serviceTotals} = summary;
  const weekCard = (
    <WeekTotalCard
      summary={summary}
      businessDate={selectedDay?.lastDate ?? date}
    />
  );

  if (shifts.length === 0) {
    return (
      <>
        <EmptyDay selectedDay={selectedDay} />
        {weekCard}
      </>
    );
  }
  const attentionReason = shifts.find(
    shift => shift.attentionReason,
  )?.attentionReason;

  return (
    <>
      {attentionReason && (
        <Notice
          tone="warning"
          message={t(`today.attention.${attentionReason}`)}
        />
      )}
      <DayTotalsCard summary={summary} />
      {shifts
        .flatMap(shift => shift.corrections)
        .map(correction => (
          <ShiftCorrectionCard
            key={correction.id}
            correction={correction}
            date={date}
          />
        ))}
      {weekCard}
      {serviceTotals.length > 0 && (
        <Section title={t('today.byService')}>
          <View style={styles.chips}>
            {serviceTotals.map(
              ({serviceId, serviceName, colorHex, turnCount}) => (
                <ServiceChip
                  key={serviceId}
                  label={t('today.serviceTotal', {serviceName, turnCount})}
                  colorHex={colorHex}
                />
              ),
            )}
          </View>
        </Section>
      )}
      <Section title={t('today.turns')}>
        {turns.length > 0 ? (
          <ShiftEventList
            events={turns.map(turn => getTurnEvent(t, formatters, turn))}
            date={date}
          />
        ) : (
          <Notice tone="neutral" icon={Sparkles} message={t('today.noTurns')} />
        )}
      </Section>
      <Section title={t('today.shiftsAndBreaks')}>
        {shifts.map(shift => (
          <ShiftEventList
            key={shift.id}
            events={getShiftEvents(t, formatters, shift)}
            date={date}
          />
        ))}
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default DayContent;
