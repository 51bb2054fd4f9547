import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type RotationEntry,
  useEndStaffBreakMutation,
  useStartStaffBreakMutation,
} from '../../../api/generatedApi';
import {ActionButton, Notice} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';
import {selectActiveTurn} from '../../../redux/board/selectors';
import {myTurnOpened} from '../../../redux/board/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import ClockInProblem from '../clockIn/ClockInProblem';
import {useStaffClockIn} from '../clockIn/useStaffClockIn';
import {useCarryOverLabel} from '../rotation/useCarryOverLabel';

type Action = Pick<ComponentProps<typeof ActionButton>, 'label' | 'onPress'>;

interface Props {
  membershipId: string;
  /** Undefined for a member who is not clocked in. */
  entry: RotationEntry | undefined;
  onClockOut: (membershipId: string) => void;
  /** Called before an action opens another screen or sheet. */
  onNavigate: () => void;
}

/** What a manager can do for a technician in her current status. */
const DeskActions = ({membershipId, entry, onClockOut, onNavigate}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [startStaffBreak] = useStartStaffBreakMutation();
  const [endStaffBreak] = useEndStaffBreakMutation();
  const {clockIn, problemProps} = useStaffClockIn();
  const name = useBoardLookups().getShortName(membershipId);
  const isCarriedOver = useCarryOverLabel(entry) !== undefined;
  const activeTurn = useAppSelector(state =>
    selectActiveTurn(state, membershipId),
  );

  function createLink(label: string, open: () => void): Action {
    return {
      label,
      onPress() {
        onNavigate();
        open();
      },
    };
  }

  const assign = createLink(t('assign.title'), () =>
    navigation.navigate('Assign', {membershipId}),
  );
  const adjust = createLink(t('desk.adjust.title'), () =>
    navigation.navigate('AdjustCredit', {membershipId}),
  );
  const startBreak = {
    label: t('desk.staff.startBreak'),
    onPress: () =>
      runAction(
        startStaffBreak({id: membershipId}),
        t('desk.staff.breakStarted', {name}),
        {
          FINISH_TURN_FIRST: t('desk.staff.hasActiveTurn', {name}),
          NOT_CLOCKED_IN: t('desk.staff.isClockedOut', {name}),
        },
      ),
  };
  const endBreak = {
    label: t('desk.staff.endBreak'),
    onPress: () =>
      runAction(
        endStaffBreak({id: membershipId}),
        t('desk.staff.breakEnded', {name}),
      ),
  };

  /** The first action is the primary one. */
  function getActions(): Action[] {
    if (!entry) {
      return [
        {
          label: t('desk.staff.clockIn'),
          onPress: () => clockIn(membershipId, name),
        },
        adjust,
      ];
    }
    if (activeTurn) {
      return [
        createLink(t('desk.staff.openTurn'), () =>
          dispatch(myTurnOpened(activeTurn.id)),
        ),
        adjust,
      ];
    }
    const statusActions = entry.openBreak
      ? [endBreak, adjust]
      : [assign, adjust, startBreak];
    if (isCarriedOver) {
      const closeShift = createLink(t('desk.staff.closeShift'), () =>
        navigation.navigate('ShiftEditor', {shiftId: entry.shiftId}),
      );
      return [closeShift, ...statusActions];
    }
    return [
      ...statusActions,
      {
        label: t('desk.staff.clockOut'),
        onPress: () => onClockOut(membershipId),
      },
    ];
  }

  return (
    <>
      {isCarriedOver && !activeTurn && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message={t('desk.staff.earlierShift', {name})}
        />
      )}
      <View style={styles.grid}>
        {getActions().map((action, index) => (
          <ActionButton
            key={action.label}
            {...action}
            size="small"
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.button}
          />
        ))}
      </View>
      <ClockInProblem {...problemProps} />
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.sm},
});

export default DeskActions;
