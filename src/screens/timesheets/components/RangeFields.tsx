import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Notice} from '../../../components/ui';
import {spacing} from '../../../theme';
import {
  countDays,
  type DateRange,
  findRangeProblem,
  MAX_RANGE_DAYS,
} from '../dateRange';
import DateButton from './DateButton';

const RANGE_ENDS = ['from', 'to'] as const;

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

const RangeFields = ({range, onChange}: Props) => {
  const {t} = useTranslation();
  const problem = findRangeProblem(range);
  const error = problem
    ? t(`timesheets.range.${problem}`, {
        dayCount: countDays(range),
        maxDayCount: MAX_RANGE_DAYS,
      })
    : undefined;

  return (
    <>
      <View style={styles.row}>
        {RANGE_ENDS.map(end => (
          <View key={end} style={styles.field}>
            <AppText variant="label">{t(`timesheets.range.${end}`)}</AppText>
            <DateButton
              label={t(`timesheets.range.${end}`)}
              date={range[end]}
              error={error}
              onChange={date => onChange({...range, [end]: date})}
            />
          </View>
        ))}
      </View>
      <Notice message={error} />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1, gap: spacing.xs + spacing.xxs},
});

export default RangeFields;
