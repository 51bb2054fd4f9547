import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShiftRecord} from '../../../api/generatedApi';
import {AppText, ListCard, StatusChip, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, sizes, spacing, tones} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import ShiftCorrectionCard from '../../shared/shifts/ShiftCorrectionCard';

interface Props {
  shift: ShiftRecord;
  onPress: () => void;
}

const ShiftCard = ({shift, onPress}: Props) => {
  const {date, attentionReason, breaks, corrections} = shift;
  const {t} = useTranslation();
  const {formatDuration, formatTimeRange, formatTurns} = useFormatters();

  function formatInterval(startAt: string, endAt: string | null) {
    const time = formatTimeRange(startAt, endAt, date);
    return endAt ? time : t('timesheets.shift.since', {time});
  }

  return (
    <ListCard>
      <Touchable
        accessibilityHint={t('timesheets.editor.correctTitle')}
        onPress={onPress}
        style={styles.row}>
        <View style={styles.text}>
          <AppText variant="row">
            {formatInterval(shift.clockInAt, shift.clockOutAt)}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(
              t('timesheets.preview.worked', {
                duration: formatDuration(shift.workedMin),
              }),
              formatTurns(shift.turnCount),
            )}
          </AppText>
          {breaks.map(({id, kind, startAt, endAt}) => (
            <View key={id} style={styles.break}>
              <View>
                <Coffee color={tones.info.text} size={sizes.smallIcon} />
              </View>
              <AppText variant="secondary">
                {joinDetails(
                  t(`timesheets.shift.break.${kind}`),
                  formatInterval(startAt, endAt),
                )}
              </AppText>
            </View>
          ))}
          {attentionReason && (
            <StatusChip
              tone="warning"
              label={t(`timesheets.attention.${attentionReason}`)}
            />
          )}
        </View>
        <ChevronRight color={colors.placeholder} size={sizes.icon} />
      </Touchable>
      {corrections.map(correction => (
        <ShiftCorrectionCard
          key={correction.id}
          correction={correction}
          date={date}
          style={styles.correction}
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  correction: {
    padding: spacing.md,
    borderWidth: 0,
    backgroundColor: colors.transparent,
    boxShadow: 'none',
  },
  text: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  break: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    maxWidth: '100%',
  },
});

export default ShiftCard;
