import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Pattern, Rect} from 'react-native-svg';
import type {ShiftRecord, ShiftTurn} from '../../../api/generatedApi';
import {AppText, ColorDot} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, getServiceColor, radii, spacing, tones} from '../../../theme';
import {getTimelineSegments} from '../timeline';

const BAR_HEIGHT = 22;
const STRIPE_PERIOD = 6;

interface Props {
  shift: ShiftRecord;
  turns: ShiftTurn[];
  nowMs: number;
}

/** The bar is decorative: the lists below it give the same turns and breaks. */
const ShiftTimeline = ({shift, turns, nowMs}: Props) => {
  const {t} = useTranslation();
  const {formatTimeOnDate} = useFormatters();
  const patternId = useId();

  return (
    <View style={styles.timeline}>
      <View aria-hidden style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <Pattern
              id={patternId}
              width={STRIPE_PERIOD}
              height={STRIPE_PERIOD}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(45)">
              <Rect
                width={STRIPE_PERIOD / 2}
                height={STRIPE_PERIOD}
                fill={colors.controlBorder}
              />
            </Pattern>
          </Defs>
          {getTimelineSegments(shift, turns, nowMs).map(
            ({id, colorHex, startPercent, widthPercent}) => (
              <Rect
                key={id}
                x={`${startPercent}%`}
                width={`${widthPercent}%`}
                height={BAR_HEIGHT}
                rx={radii.xs}
                fill={
                  colorHex
                    ? getServiceColor(colorHex).hex
                    : `url(#${patternId})`
                }
              />
            ),
          )}
        </Svg>
      </View>
      <View accessible style={styles.labels}>
        <AppText variant="caption">
          {formatTimeOnDate(shift.clockInAt, shift.date)}
        </AppText>
        {shift.clockOutAt ? (
          <AppText variant="caption">
            {formatTimeOnDate(shift.clockOutAt, shift.date)}
          </AppText>
        ) : (
          <View style={styles.openLabel}>
            <ColorDot size={8} color={colors.live} />
            <AppText variant="chip" color={tones.success.text}>
              {t('today.stillClockedIn')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: {gap: spacing.xs},
  track: {
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: colors.track,
  },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  openLabel: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});

export default ShiftTimeline;
