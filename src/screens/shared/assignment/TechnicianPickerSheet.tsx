import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RotationEntry, TurnRecord} from '../../../api/generatedApi';
import {
  ActionButton,
  Avatar,
  ChoiceRow,
  ListCard,
  ModalSheet,
  Notice,
} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import RotationChip from '../rotation/RotationChip';
import TechnicianChoice from './TechnicianChoice';

type Candidate = RotationEntry | TurnRecord;

interface Props {
  isVisible: boolean;
  title: string;
  candidates: Candidate[];
  /** Shown instead of an empty list of `candidates`. */
  emptyMessage: string;
  /** Selected until the user chooses another. */
  proposedId?: string | null;
  serviceId: string;
  getConfirmLabel: (name: string) => string;
  /** Describes the consequence of choosing `candidate`. */
  getNote: (candidate: Candidate) => string | undefined;
  /** The sheet closes if it resolves to true. */
  onConfirm: (membershipId: string) => Promise<boolean>;
  onClose: () => void;
}

const TechnicianPickerSheet = ({
  isVisible,
  title,
  candidates: liveCandidates,
  emptyMessage,
  proposedId,
  serviceId,
  getConfirmLabel,
  getNote,
  onConfirm,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const {getService, getShortName} = useBoardLookups();
  const isNarrow = useIsNarrow();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = chosenId ?? proposedId ?? '';
  // The request's own broadcast must not change the sheet that sent it.
  const [submitted, setSubmitted] = useState<{
    candidates: Candidate[];
    note?: string;
  }>();
  const candidates = submitted?.candidates ?? liveCandidates;
  const selected = candidates.find(
    ({membershipId}) => membershipId === selectedId,
  );
  const note = submitted ? submitted.note : selected && getNote(selected);

  function handleClose() {
    setChosenId(undefined);
    onClose();
  }

  async function handleConfirm() {
    setChosenId(selectedId);
    setSubmitted({candidates, note});
    if (await onConfirm(selectedId)) {
      handleClose();
    }
    setSubmitted(undefined);
  }

  function renderChoice(candidate: Candidate) {
    const {membershipId, displayName, turnCredit} = candidate;
    const choiceProps = {
      isSelected: membershipId === selectedId,
      onPress: () => setChosenId(membershipId),
    };
    return 'position' in candidate ? (
      <TechnicianChoice
        key={membershipId}
        entry={candidate}
        service={{id: serviceId, name: getService(serviceId).name}}
        {...choiceProps}
      />
    ) : (
      <ChoiceRow
        key={membershipId}
        title={displayName}
        detail={formatTurns(turnCredit)}
        leading={!isNarrow && <Avatar name={displayName} />}
        trailing={<RotationChip entry={undefined} />}
        {...choiceProps}
      />
    );
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={handleClose}
      footer={
        <>
          <Notice tone="info" icon={Info} message={note} />
          <ActionButton
            label={
              selected
                ? getConfirmLabel(getShortName(selectedId))
                : t('desk.waitlist.chooseTechnician')
            }
            isDisabled={!selected}
            onPress={handleConfirm}
          />
        </>
      }>
      {candidates.length === 0 ? (
        <Notice tone="warning" icon={Hourglass} message={emptyMessage} />
      ) : (
        <ListCard isMuted role="radiogroup" aria-label={t('assign.technician')}>
          {candidates.map(renderChoice)}
        </ListCard>
      )}
    </ModalSheet>
  );
};

export default TechnicianPickerSheet;
