import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Turn} from '../../../api/generatedApi';
import {AppText, Card, Touchable} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {myTurnOpened} from '../../../redux/board/slice';
import {
  selectIsManager,
  selectMembershipId,
} from '../../../redux/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {getServiceColor, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import TurnProgress from './TurnProgress';
import TurnTimer from './TurnTimer';

interface Props {
  turn: Turn;
}

/** A technician can open her own card, and a manager any card. */
const ActiveTurnCard = ({turn}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getService, getShortName} = useBoardLookups();
  const isOwn = useAppSelector(selectMembershipId) === turn.membershipId;
  const isManager = useAppSelector(selectIsManager);
  const {name, colorHex, durationMin} = getService(turn.serviceId);
  const color = getServiceColor(colorHex).hex;

  const card = (
    <Card testID="active-turn" style={styles.card}>
      <View style={styles.barClip}>
        <View style={[styles.bar, {backgroundColor: color}]} />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="secondary">
            {joinDetails(
              turn.customerLabel,
              isOwn
                ? t('board.turn.withYou')
                : t('board.turn.with', {name: getShortName(turn.membershipId)}),
            )}
          </AppText>
        </View>
        <TurnTimer turn={turn} durationMin={durationMin} />
      </View>
      <TurnProgress
        startedAt={turn.startedAt}
        durationMin={durationMin}
        color={color}
      />
    </Card>
  );

  return isOwn || isManager ? (
    <Touchable onPress={() => dispatch(myTurnOpened(turn.id))}>
      {card}
    </Touchable>
  ) : (
    <View accessible>{card}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm + spacing.xxs,
    paddingLeft: spacing.xl,
    paddingVertical: spacing.md,
  },
  barClip: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  bar: {flex: 1, width: spacing.xs + spacing.xxs},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  text: {flex: 1, gap: spacing.xxs},
});

export default ActiveTurnCard;
