import {useTranslation} from 'react-i18next';
import ActionButton from './ActionButton';
import AppText from './AppText';
import ModalSheet from './ModalSheet';
import type {PressHandler} from './usePendingPress';

interface Props {
  isVisible: boolean;
  /** Names the person or thing that the action affects. */
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  /** The modal shows progress until it settles, then closes. */
  onConfirm: PressHandler;
  onClose: () => void;
}

const ConfirmationModal = ({
  isVisible,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Props) => {
  const {t} = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
          <ActionButton
            variant="secondary"
            label={dismissLabel ?? t('common.notNow')}
            onPress={onClose}
          />
        </>
      }>
      <AppText>{message}</AppText>
    </ModalSheet>
  );
};

export default ConfirmationModal;
