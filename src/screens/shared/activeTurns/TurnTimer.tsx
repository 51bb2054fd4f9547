import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Turn} from '../../../api/generatedApi';
import {AppText, StatusChip} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerNow} from '../../../hooks/useServerNow';
import {colors, spacing} from '../../../theme';
import {isStartOverdue} from '../../../utils/rotation';
import {getMinutesSince} from '../../../utils/time';

interface Props {
  turn: Turn;
  durationMin: number;
}

/** The elapsed time against the service's duration, or how long the turn has gone unstarted. */
const TurnTimer = ({turn, durationMin}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatMinutes} = useFormatters();
  const nowMs = useServerNow();
  const elapsedMin = getMinutesSince(turn.startedAt ?? turn.assignedAt, nowMs);

  if (!turn.startedAt) {
    const isFlagged = isStartOverdue(turn, nowMs);
    return (
      <View style={styles.timer}>
        <StatusChip
          tone={isFlagged ? 'error' : 'neutral'}
          label={t(
            isFlagged ? 'board.turn.notStarted' : 'board.turn.assignedAt',
          )}
        />
        <AppText
          variant="secondary"
          color={isFlagged ? colors.error : undefined}>
          {elapsedMin === 0
            ? t('board.turn.justNow')
            : t('board.turn.ago', {duration: formatDuration(elapsedMin)})}
        </AppText>
      </View>
    );
  }

  const overrunMin = elapsedMin - durationMin;
  const color = overrunMin > 0 ? colors.error : undefined;
  return (
    <View style={styles.timer}>
      <AppText variant="section" color={color} isNumeric>
        {formatMinutes(elapsedMin)}
      </AppText>
      <AppText variant="secondary" color={color} isNumeric>
        {overrunMin > 0
          ? t('board.turn.over', {duration: formatMinutes(overrunMin)})
          : t('board.turn.of', {duration: formatMinutes(durationMin)})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: {alignItems: 'flex-end', gap: spacing.xxs},
});

export default TurnTimer;
