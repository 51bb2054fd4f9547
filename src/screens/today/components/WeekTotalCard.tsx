import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Today} from '../../../api/generatedApi';
import {AppText, Card} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {getWorkTotals} from '../../../utils/workedTime';
import {useSummaryNow} from '../useSummaryNow';

interface Props {
  summary: Today;
  businessDate: string;
}

const WeekTotalCard = ({summary, businessDate}: Props) => {
  const {t} = useTranslation();
  const {formatDate, formatDuration, formatTurns} = useFormatters();
  const {week, shifts, workedMin} = summary;
  const liveDayMin = getWorkTotals(shifts, useSummaryNow(summary)).workedMin;

  return (
    <Card accessible testID="week-total" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="row">
          {t(businessDate <= week.to ? 'today.thisWeek' : 'today.weekTotal')}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(
            t('today.dateRange', {
              from: formatDate(week.from, 'monthDay'),
              to: formatDate(week.to, 'monthDay'),
            }),
            formatTurns(week.turnCount),
          )}
        </AppText>
      </View>
      <AppText variant="section" isNumeric>
        {formatDuration(week.workedMin - workedMin + liveDayMin)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: {flexShrink: 1},
});

export default WeekTotalCard;
