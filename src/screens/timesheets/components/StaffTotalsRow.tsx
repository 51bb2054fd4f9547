import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimesheetRow} from '../../../api/generatedApi';
import {AppText, Avatar, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {colors, sizes, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import DayBars from './DayBars';

/** Every row has this scale, so rows are comparable and one forgotten shift does not flatten the others. */
const MAX_BAR_MIN = 12 * 60;

interface Props {
  row: TimesheetRow;
  flaggedDates: string[];
  onPress: () => void;
}

const StaffTotalsRow = ({row, flaggedDates, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatTurns} = useFormatters();
  const isNarrow = useIsNarrow();
  const hasWorked = row.workedMin > 0 || row.turnCount > 0;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        {!isNarrow && <Avatar name={row.displayName} />}
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="row">{row.displayName}</AppText>
            {hasWorked && (
              <AppText variant="row" isNumeric style={styles.hours}>
                {formatDuration(row.workedMin)}
              </AppText>
            )}
          </View>
          <AppText variant="secondary">
            {joinDetails(
              !row.isActive && t('timesheets.staff.inactive'),
              hasWorked
                ? t('timesheets.breakTotal', {
                    duration: formatDuration(row.breakMin),
                  })
                : t('timesheets.staff.noHours'),
              hasWorked && formatTurns(row.turnCount),
            )}
          </AppText>
        </View>
        <ChevronRight color={colors.placeholder} size={sizes.icon} />
      </View>
      {hasWorked && (
        <DayBars
          days={row.days}
          maxMin={MAX_BAR_MIN}
          flaggedDates={flaggedDates}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.sm, padding: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hours: {flexShrink: 0},
});

export default StaffTotalsRow;
