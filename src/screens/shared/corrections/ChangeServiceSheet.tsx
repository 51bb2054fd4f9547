import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useChangeTurnServiceMutation} from '../../../api/generatedApi';
import {ActionButton, AppText, ModalSheet} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';
import ServicePicker from '../assignment/ServicePicker';
import type {CorrectionSheetProps} from './turnCorrections';

const ChangeServiceSheet = ({
  turn,
  isVisible,
  onCorrected,
  onClose,
}: CorrectionSheetProps) => {
  const {t} = useTranslation();
  const {getService} = useBoardLookups();
  const runAction = useRunAction();
  const [changeTurnService] = useChangeTurnServiceMutation();
  const [selectedId, setSelectedId] = useState<string>();
  const serviceId = selectedId ?? turn.serviceId;

  function handleClose() {
    setSelectedId(undefined);
    onClose();
  }

  async function handleSave() {
    const isSuccess = await runAction(
      changeTurnService({id: turn.id, changeTurnServiceRequest: {serviceId}}),
      t('desk.correct.service.done', {service: getService(serviceId).name}),
    );
    if (isSuccess) {
      onCorrected();
      handleClose();
    }
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('desk.correct.service.action')}
      onClose={handleClose}
      footer={
        <ActionButton
          label={t('common.save')}
          isDisabled={serviceId === turn.serviceId}
          onPress={handleSave}
        />
      }>
      <ServicePicker selectedId={serviceId} onSelect={setSelectedId} />
      <AppText variant="secondary">{t('desk.correct.service.hint')}</AppText>
    </ModalSheet>
  );
};

export default ChangeServiceSheet;
