import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, GradientCard, ProgressBar} from '../../../components/ui';
import {colors, type GradientName, radii, spacing} from '../../../theme';

interface Props {
  gradient: GradientName;
  statusIcon: ReactNode;
  status: string;
  statusDetail: string;
  time: string;
  timeCaption: string;
  progress: number;
  progressCaption: string;
  progressDetail?: string;
}

const TimerCard = ({
  gradient,
  statusIcon,
  status,
  statusDetail,
  time,
  timeCaption,
  progress,
  progressCaption,
  progressDetail,
}: Props) => (
  <GradientCard gradient={gradient}>
    <View style={styles.row}>
      <View style={styles.status}>
        {statusIcon}
        <AppText variant="chip" color={colors.onGradient}>
          {status}
        </AppText>
      </View>
      <AppText variant="secondary" color={colors.onGradient}>
        {statusDetail}
      </AppText>
    </View>
    <View accessible role="timer">
      <AppText
        variant="timer"
        color={colors.onGradient}
        maxFontSizeMultiplier={1.1}
        isNumeric>
        {time}
      </AppText>
      <AppText variant="lead" color={colors.onGradient}>
        {timeCaption}
      </AppText>
    </View>
    <View style={styles.progress}>
      <ProgressBar
        fraction={progress}
        color={colors.onGradient}
        trackColor={colors.onGradientBorder}
      />
      <View style={styles.row}>
        <AppText variant="secondary" color={colors.onGradient} isNumeric>
          {progressCaption}
        </AppText>
        <AppText variant="secondary" color={colors.onGradient} isNumeric>
          {progressDetail}
        </AppText>
      </View>
    </View>
  </GradientCard>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.onGradientFill,
  },
  progress: {gap: spacing.sm},
});

export default TimerCard;
