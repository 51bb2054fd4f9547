import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, spacing, tones} from '../../../theme';
import {buildBarPath, type DayMinutes} from '../barChart';

const MAX_LABELED_DAYS = 7;

const VARIANTS = {
  card: {
    height: 28,
    bar: colors.primary,
    track: colors.track,
    label: colors.textSecondary,
  },
  gradient: {
    height: 52,
    bar: colors.onGradient,
    track: colors.onGradientFill,
    label: colors.onGradient,
  },
};

interface Props {
  days: DayMinutes[];
  /** The minutes of a bar at full height. */
  maxMin: number;
  flaggedDates?: string[];
  variant?: keyof typeof VARIANTS;
}

/** Decorative: a technician's timesheet states each day's hours as text. */
const DayBars = ({
  days,
  maxMin,
  flaggedDates = [],
  variant = 'card',
}: Props) => {
  const {formatDate} = useFormatters();
  const [width, setWidth] = useState(0);
  const {height, bar, track, label} = VARIANTS[variant];

  const getFraction = ({workedMin}: DayMinutes) =>
    workedMin / Math.max(maxMin, 1);
  const buildPath = (getValue: (day: DayMinutes) => number) =>
    buildBarPath(days.map(getValue), width, height);

  const isEveryDayLabeled = days.length <= MAX_LABELED_DAYS;
  const labelStyle = isEveryDayLabeled ? 'weekday' : 'monthDay';
  const middleIndex = Math.floor(days.length / 2);
  const labeledDays = isEveryDayLabeled
    ? days
    : days.filter((_, index) =>
        [0, middleIndex, days.length - 1].includes(index),
      );

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        <Path d={buildPath(() => 1)} fill={track} />
        <Path
          d={buildPath(day =>
            flaggedDates.includes(day.date) ? 0 : getFraction(day),
          )}
          fill={bar}
        />
        <Path
          d={buildPath(day =>
            flaggedDates.includes(day.date) ? getFraction(day) : 0,
          )}
          fill={tones.warning.text}
        />
      </Svg>
      <View style={styles.labels}>
        {labeledDays.map(({date}) => (
          <AppText
            key={date}
            variant="caption"
            color={label}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={isEveryDayLabeled && styles.dayLabel}>
            {formatDate(date, labelStyle)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: spacing.xs},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  dayLabel: {flex: 1},
});

export default DayBars;
