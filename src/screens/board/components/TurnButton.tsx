import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {
  type Turn,
  useFinishTurnMutation,
  useStartTurnMutation,
} from '../../../api/generatedApi';
import {ActionButton} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useIsSettled} from '../../../hooks/useIsSettled';
import {useRunAction} from '../../../hooks/useRunAction';

interface Props {
  turn: Turn;
  variant: 'primary' | 'onGradient';
  onSuccess?: () => void;
}

/** Start for an assigned turn, Finish for one in progress. */
const TurnButton = ({turn, variant, onSuccess}: Props) => {
  const {t} = useTranslation();
  const {getService} = useBoardLookups();
  const runAction = useRunAction();
  const [startTurn] = useStartTurnMutation();
  const [finishTurn] = useFinishTurnMutation();
  const isStarted = turn.status === 'in_progress';
  const canFinish = useIsSettled(isStarted, isStarted);

  async function handlePress() {
    const service = getService(turn.serviceId).name;
    const isSuccess = isStarted
      ? await runAction(
          finishTurn({id: turn.id}),
          t('board.turn.finished', {service}),
        )
      : await runAction(startTurn({id: turn.id}));
    if (isSuccess) {
      onSuccess?.();
    }
  }

  return (
    <ActionButton
      size="large"
      variant={variant}
      icon={isStarted ? Check : Play}
      label={t(isStarted ? 'board.turn.finish' : 'board.turn.start')}
      isDisabled={isStarted && !canFinish}
      onPress={handlePress}
    />
  );
};

export default TurnButton;
