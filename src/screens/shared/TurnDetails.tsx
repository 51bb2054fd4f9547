import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Turn} from '../../api/generatedApi';
import {AppText} from '../../components/ui';
import {useBoardLookups} from '../../hooks/useBoardLookups';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, getServiceColor, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';

interface Props {
  turn: Pick<
    Turn,
    'serviceId' | 'customerLabel' | 'source' | 'credit' | 'startedAt'
  > &
    Partial<Pick<Turn, 'assignedAt' | 'note'>>;
}

const TurnDetails = ({turn}: Props) => {
  const {t} = useTranslation();
  const {formatMinutes, formatTime, formatTurns} = useFormatters();
  const service = useBoardLookups().getService(turn.serviceId);
  const {hex, tint, text} = getServiceColor(service.colorHex);
  const sourceLabel = t(`common.source.${turn.source}`);
  const instant = turn.startedAt ?? turn.assignedAt;
  const creditLabel =
    turn.credit === 0
      ? t('board.turn.notCounted')
      : t('board.turn.counts', {turns: formatTurns(turn.credit)});

  return (
    <>
      <View style={[styles.service, {backgroundColor: tint}]}>
        <View style={[styles.bar, {backgroundColor: hex}]} />
        <View style={styles.serviceText}>
          <AppText variant="title" color={text}>
            {service.name}
          </AppText>
          <AppText variant="secondary" color={text}>
            {joinDetails(
              t('board.turn.about', {
                duration: formatMinutes(service.durationMin),
              }),
              turn.credit !== 1 && creditLabel,
            )}
          </AppText>
        </View>
      </View>
      <View style={styles.fields}>
        <View accessible style={styles.field}>
          <AppText variant="secondary">{t('board.turn.customer')}</AppText>
          <AppText variant="section">
            {joinDetails(
              turn.customerLabel,
              (turn.source !== 'walk_in' || !turn.customerLabel) && sourceLabel,
            )}
          </AppText>
        </View>
        {instant && (
          <View accessible style={styles.field}>
            <AppText variant="secondary">
              {t(
                turn.startedAt
                  ? 'board.turn.startedAt'
                  : 'board.turn.assignedAt',
              )}
            </AppText>
            <AppText variant="section">{formatTime(instant)}</AppText>
          </View>
        )}
      </View>
      {!!turn.note && (
        <View accessible style={styles.note}>
          <AppText variant="secondary">{t('board.turn.note')}</AppText>
          <AppText>{turn.note}</AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  service: {flexDirection: 'row', overflow: 'hidden', borderRadius: radii.card},
  bar: {width: spacing.sm},
  serviceText: {flex: 1, gap: spacing.xxs, padding: spacing.lg},
  fields: {flexDirection: 'row', gap: spacing.md},
  field: {flex: 1, gap: spacing.xxs},
  note: {
    gap: spacing.xxs,
    padding: spacing.md + spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
});

export default TurnDetails;
