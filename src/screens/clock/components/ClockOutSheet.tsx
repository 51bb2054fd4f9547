import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {useClockOutMutation} from '../../../api/generatedApi';
import {
  ActionButton,
  AppText,
  ModalSheet,
  Notice,
} from '../../../components/ui';
import {useRunAction} from '../../../hooks/useRunAction';
import type {OpenShift} from '../openShift';
import ClockOutTotals from './ClockOutTotals';

interface Props {
  isVisible: boolean;
  openShift: OpenShift | undefined;
  isFromEarlierDate: boolean;
  onClose: () => void;
}

const ClockOutSheet = ({
  isVisible,
  openShift,
  isFromEarlierDate,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [clockOut] = useClockOutMutation();

  async function handleClockOut() {
    await runAction(clockOut(), t('clock.clockedOut'));
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('clock.clockOutSheet.title')}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            variant="ink"
            icon={LogOut}
            label={t('clock.clockOut')}
            onPress={handleClockOut}
          />
          <ActionButton
            variant="secondary"
            label={t('clock.clockOutSheet.dismiss')}
            onPress={onClose}
          />
        </>
      }>
      {openShift && <ClockOutTotals openShift={openShift} />}
      {isFromEarlierDate && (
        <Notice
          tone="warning"
          message={t('clock.clockOutSheet.earlierShift')}
        />
      )}
      <AppText>{t('clock.clockOutSheet.message')}</AppText>
    </ModalSheet>
  );
};

export default ClockOutSheet;
