import {useTranslation} from 'react-i18next';
import type {Turn} from '../../../api/generatedApi';
import {Section} from '../../../components/ui';
import ActiveTurnCard from './ActiveTurnCard';

interface Props {
  turns: Turn[];
}

const ActiveTurnsSection = ({turns}: Props) => {
  const {t} = useTranslation();
  if (turns.length === 0) {
    return null;
  }
  return (
    <Section title={t('board.turn.active')} detail={String(turns.length)}>
      {turns.map(turn => (
        <ActiveTurnCard key={turn.id} turn={turn} />
      ))}
    </Section>
  );
};

export default ActiveTurnsSection;
