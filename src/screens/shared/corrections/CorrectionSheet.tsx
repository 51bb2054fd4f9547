import ChangeServiceSheet from './ChangeServiceSheet';
import ReassignSheet from './ReassignSheet';
import type {CorrectionSheetProps, TurnCorrection} from './turnCorrections';
import UndoFinishModal from './UndoFinishModal';

const SHEETS = {
  reassign: ReassignSheet,
  service: ChangeServiceSheet,
  undo: UndoFinishModal,
};

interface Props extends Omit<CorrectionSheetProps, 'turn'> {
  correction: TurnCorrection | undefined;
}

/** The overlay of the correction that was selected in `CorrectionList`. */
const CorrectionSheet = ({correction, ...sheetProps}: Props) => {
  if (!correction) {
    return null;
  }
  const Sheet = SHEETS[correction.kind];
  return <Sheet turn={correction.turn} {...sheetProps} />;
};

export default CorrectionSheet;
