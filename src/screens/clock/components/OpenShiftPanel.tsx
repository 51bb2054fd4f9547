import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  type RotationEntry,
  useEndBreakMutation,
  useStartBreakMutation,
} from '../../../api/generatedApi';
import {
  ActionButton,
  ConfirmationModal,
  useSheetState,
} from '../../../components/ui';
import {useRunAction} from '../../../hooks/useRunAction';
import {selectOwnTurn} from '../../../redux/board/selectors';
import {myTurnOpened} from '../../../redux/board/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import type {OpenShift} from '../openShift';
import BreakTimerCard from './BreakTimerCard';
import ClockOutSheet from './ClockOutSheet';
import EarlierShiftCard from './EarlierShiftCard';
import ThisShiftSection from './ThisShiftSection';
import WorkTimerCard from './WorkTimerCard';

interface Props {
  entry: RotationEntry;
  businessDate: string;
  query: {currentData?: OpenShift; error?: unknown; refetch: () => unknown};
}

const OpenShiftPanel = ({entry, businessDate, query}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const ownTurn = useAppSelector(selectOwnTurn);
  const [startBreak] = useStartBreakMutation();
  const [endBreak] = useEndBreakMutation();
  const [isClockOutVisible, setIsClockOutVisible] = useState(false);
  const blockedSheet = useSheetState<'startBreak' | 'clockOut'>();
  const openShift = query.currentData;
  const isFromEarlierDate = entry.clockInDate < businessDate;

  return (
    <>
      {isFromEarlierDate && (
        <EarlierShiftCard
          clockInDate={entry.clockInDate}
          shiftId={openShift?.shift.id}
        />
      )}
      {entry.openBreak ? (
        <>
          <BreakTimerCard openBreak={entry.openBreak} openShift={openShift} />
          <ActionButton
            variant="secondary"
            icon={Play}
            label={t('clock.endBreak')}
            onPress={() => runAction(endBreak(), t('clock.breakEnded'))}
          />
        </>
      ) : (
        <>
          <WorkTimerCard
            entry={entry}
            businessDate={businessDate}
            openShift={openShift}
            isLoading={!openShift && !query.error}
          />
          <ActionButton
            variant="secondary"
            icon={Coffee}
            label={t('clock.startBreak')}
            onPress={() =>
              ownTurn
                ? blockedSheet.open('startBreak')
                : runAction(startBreak(), t('clock.breakStarted'))
            }
          />
        </>
      )}
      <ThisShiftSection
        businessDate={businessDate}
        openShift={openShift}
        hasFailed={!!query.error}
        onRetry={query.refetch}
      />
      <ActionButton
        variant="ink"
        size="large"
        icon={LogOut}
        label={t('clock.clockOut')}
        onPress={() =>
          ownTurn ? blockedSheet.open('clockOut') : setIsClockOutVisible(true)
        }
        style={styles.clockOut}
      />
      <ClockOutSheet
        isVisible={isClockOutVisible}
        openShift={openShift}
        isFromEarlierDate={isFromEarlierDate}
        onClose={() => setIsClockOutVisible(false)}
      />
      <ConfirmationModal
        isVisible={blockedSheet.isVisible}
        isDestructive={false}
        title={t('errors.FINISH_TURN_FIRST')}
        message={t(`clock.blocked.${blockedSheet.item ?? 'clockOut'}`)}
        confirmLabel={t('clock.blocked.openTurn')}
        onConfirm={() => ownTurn && dispatch(myTurnOpened(ownTurn.id))}
        onClose={blockedSheet.close}
      />
    </>
  );
};

const styles = StyleSheet.create({clockOut: {marginTop: 'auto'}});

export default OpenShiftPanel;
