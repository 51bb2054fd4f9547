import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useRemoveWaitlistEntryMutation,
  type WaitlistEntry,
} from '../../../api/generatedApi';
import {ConfirmationModal, IconButton} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';

interface Props {
  customer: WaitlistEntry;
  onRemoved: () => void;
}

const RemoveCustomerButton = ({
  customer: {id, serviceId, customerLabel},
  onRemoved,
}: Props) => {
  const {t} = useTranslation();
  const {getService} = useBoardLookups();
  const runAction = useRunAction();
  const [removeEntry] = useRemoveWaitlistEntryMutation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  async function handleConfirm() {
    if (await runAction(removeEntry({id}), t('desk.waitlist.removed'))) {
      onRemoved();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('desk.waitlist.remove')}
        onPress={() => setIsPromptVisible(true)}
      />
      <ConfirmationModal
        isVisible={isPromptVisible}
        title={
          customerLabel
            ? t('desk.waitlist.removeTitle', {customer: customerLabel})
            : t('desk.waitlist.removeUnnamedTitle')
        }
        message={t('desk.waitlist.removeMessage', {
          service: getService(serviceId).name,
        })}
        confirmLabel={t('desk.waitlist.removeConfirm')}
        dismissLabel={t('desk.waitlist.keep')}
        onConfirm={handleConfirm}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
};

export default RemoveCustomerButton;
