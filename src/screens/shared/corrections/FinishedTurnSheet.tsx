import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {ModalSheet, Notice, useSheetState} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectTurnRecords} from '../../../redux/board/selectors';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import TurnDetails from '../TurnDetails';
import CorrectionList from './CorrectionList';
import CorrectionSheet from './CorrectionSheet';
import {
  listRecordedTurns,
  type RecordedTurn,
  type TurnCorrection,
} from './turnCorrections';

interface Props {
  /** The turn as it was opened. The sheet follows later changes on the board. */
  turn: RecordedTurn;
  isVisible: boolean;
  onClose: () => void;
}

/** One of today's finished turns. A manager can correct it. */
const FinishedTurnSheet = ({turn: openedTurn, isVisible, onClose}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {getShortName} = useBoardLookups();
  const isManager = useAppSelector(selectIsManager);
  const correctionSheet = useSheetState<TurnCorrection>();
  const turn =
    useAppSelector(selectTurnRecords)
      .flatMap(listRecordedTurns)
      .find(({id}) => id === openedTurn.id) ?? openedTurn;

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        title={t('board.turn.theirs', {name: getShortName(turn.membershipId)})}
        onClose={onClose}>
        <TurnDetails turn={turn} />
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('desk.correct.finishedAt', {
            time: formatTime(turn.endedAt),
          })}
        />
        {isManager && (
          <CorrectionList turn={turn} onSelect={correctionSheet.open} />
        )}
      </ModalSheet>
      <CorrectionSheet
        correction={correctionSheet.item}
        isVisible={correctionSheet.isVisible}
        onCorrected={onClose}
        onClose={correctionSheet.close}
      />
    </>
  );
};

export default FinishedTurnSheet;
