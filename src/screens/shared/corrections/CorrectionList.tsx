import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Palette from 'lucide-react-native/icons/palette';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow, Section} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {selectRotationEntry} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors} from '../../../theme';
import {
  type CorrectableTurn,
  findUndoBlocker,
  type TurnCorrection,
} from './turnCorrections';

interface Props {
  turn: CorrectableTurn;
  onSelect: (correction: TurnCorrection) => void;
}

const CorrectionList = ({turn, onSelect}: Props) => {
  const {t} = useTranslation();
  const name = useBoardLookups().getShortName(turn.membershipId);
  const undoBlocker = useAppSelector(state =>
    findUndoBlocker(turn, selectRotationEntry(state, turn.membershipId)),
  );

  function renderUndoRow() {
    return undoBlocker ? (
      <ListRow
        leading={<IconTile icon={Undo2} tone="neutral" />}
        title={t('desk.correct.undo.action')}
        titleColor={colors.textSecondary}
        detail={t(`desk.correct.undo.${undoBlocker}`, {name})}
      />
    ) : (
      <ListRow
        leading={<IconTile icon={Undo2} />}
        title={t('desk.correct.undo.action')}
        onPress={() => onSelect({kind: 'undo', turn})}
      />
    );
  }

  return (
    <Section title={t('desk.correct.title')}>
      <ListCard isMuted>
        <ListRow
          leading={<IconTile icon={ArrowLeftRight} />}
          title={t('desk.correct.reassign.action')}
          onPress={() => onSelect({kind: 'reassign', turn})}
        />
        <ListRow
          leading={<IconTile icon={Palette} />}
          title={t('desk.correct.service.action')}
          onPress={() => onSelect({kind: 'service', turn})}
        />
        {turn.endedAt && renderUndoRow()}
      </ListCard>
    </Section>
  );
};

export default CorrectionList;
