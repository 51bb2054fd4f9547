import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Timesheet} from '../../../api/generatedApi';
import {AppText, GradientCard} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {type DayMinutes, getLongestDayMin} from '../barChart';
import {useShopCalendar} from '../useShopCalendar';
import DayBars from './DayBars';

interface Props {
  totals: Pick<
    Timesheet,
    'from' | 'to' | 'workedMin' | 'breakMin' | 'turnCount'
  >;
  days: DayMinutes[];
}

const TotalsCard = ({totals, days}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatTurns} = useFormatters();
  const {formatRange} = useShopCalendar();

  return (
    <GradientCard gradient="brand" style={styles.card}>
      <View accessible>
        <AppText variant="label" color={colors.onGradient}>
          {t('timesheets.workedInRange', {range: formatRange(totals)})}
        </AppText>
        <AppText
          testID="timesheet-total"
          variant="banner"
          color={colors.onGradient}>
          {formatDuration(totals.workedMin)}
        </AppText>
        <AppText variant="secondary" color={colors.onGradient}>
          {joinDetails(
            t('timesheets.breakTotal', {
              duration: formatDuration(totals.breakMin),
            }),
            formatTurns(totals.turnCount),
          )}
        </AppText>
      </View>
      <DayBars variant="gradient" days={days} maxMin={getLongestDayMin(days)} />
    </GradientCard>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.md}});

export default TotalsCard;
