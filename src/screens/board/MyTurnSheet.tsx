import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import type {Turn} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  EmptyMessage,
  ModalSheet,
  Skeleton,
  useSheetState,
} from '../../components/ui';
import {useBoardLookups} from '../../hooks/useBoardLookups';
import {myTurnClosed} from '../../redux/board/slice';
import {
  selectIsManager,
  selectMembershipId,
} from '../../redux/session/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {getTurnOutcome} from '../../utils/rotation';
import {joinDetails} from '../../utils/text';
import CorrectionList from '../shared/corrections/CorrectionList';
import CorrectionSheet from '../shared/corrections/CorrectionSheet';
import type {TurnCorrection} from '../shared/corrections/turnCorrections';
import TurnDetails from '../shared/TurnDetails';
import CancelTurnModal from './components/CancelTurnModal';
import TurnButton from './components/TurnButton';
import {useOpenTurn} from './useOpenTurn';

const OUTCOME_ICONS = {
  cancelled: Ban,
  reassigned: ArrowLeftRight,
  done: CircleCheck,
};

/** The technician's own turn. A manager opens anyone's active turn in it. */
const MyTurnSheet = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {getService, getShortName} = useBoardLookups();
  const ownId = useAppSelector(selectMembershipId);
  const isManager = useAppSelector(selectIsManager);
  const {isOpen, turn, error, refetch} = useOpenTurn();
  const cancelPrompt = useSheetState<Turn>();
  const correctionSheet = useSheetState<TurnCorrection>();

  const technicianId = isManager && turn ? turn.membershipId : ownId;
  const isOwn = technicianId === ownId;
  const outcome = turn && getTurnOutcome(turn, technicianId);
  const close = () => dispatch(myTurnClosed());

  function closeAfterAction() {
    close();
    if (isOwn) {
      navigation.navigate('Tabs', {screen: 'Board'}, {pop: true});
    }
  }

  function renderContent(shownTurn: Turn) {
    if (!outcome) {
      return (
        <>
          <TurnDetails turn={shownTurn} />
          {isManager && (
            <CorrectionList turn={shownTurn} onSelect={correctionSheet.open} />
          )}
        </>
      );
    }
    return (
      <EmptyMessage
        icon={OUTCOME_ICONS[outcome]}
        tone={outcome === 'done' ? 'success' : 'warning'}
        title={t(`board.outcome.${outcome}`)}
        message={joinDetails(
          getService(shownTurn.serviceId).name,
          shownTurn.customerLabel,
          outcome !== 'done' && t('board.turn.notCounted'),
        )}
      />
    );
  }

  function renderActions(shownTurn: Turn) {
    if (outcome) {
      return (
        <ActionButton
          label={t(isOwn ? 'board.turn.backToBoard' : 'common.done')}
          onPress={closeAfterAction}
        />
      );
    }
    return (
      <>
        <TurnButton
          turn={shownTurn}
          variant="primary"
          onSuccess={closeAfterAction}
        />
        {isManager && (
          <ActionButton
            variant="dangerText"
            size="small"
            label={t('board.turn.cancel')}
            onPress={() => cancelPrompt.open(shownTurn)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ModalSheet
        isVisible={isOpen}
        title={
          isOwn || !turn
            ? t('board.turn.mine')
            : t('board.turn.theirs', {name: getShortName(turn.membershipId)})
        }
        onClose={close}
        footer={turn && renderActions(turn)}>
        <QueryView
          query={{currentData: turn, error, refetch}}
          skeleton={<Skeleton hasBanner rowCount={1} />}>
          {renderContent}
        </QueryView>
      </ModalSheet>
      <CorrectionSheet
        correction={correctionSheet.item}
        isVisible={correctionSheet.isVisible}
        onCorrected={close}
        onClose={correctionSheet.close}
      />
      {cancelPrompt.item && (
        <CancelTurnModal
          turn={cancelPrompt.item}
          isVisible={cancelPrompt.isVisible}
          onCancelled={close}
          onClose={cancelPrompt.close}
        />
      )}
    </>
  );
};

export default MyTurnSheet;
