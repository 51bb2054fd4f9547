import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {Section} from '../../../components/ui';
import {selectOwnEntry} from '../../../redux/board/selectors';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {isAvailable} from '../../../utils/rotation';
import {joinDetails} from '../../../utils/text';
import FirstAvailableText from '../../shared/rotation/FirstAvailableText';
import RotationList from './RotationList';

const STATUSES = ['available', 'busy', 'on_break'] as const;
/** Rows past this position are below the first screen of a small phone. */
const LAST_VISIBLE_POSITION = 6;
/** "Find me" leaves this many rows above her own. */
const CONTEXT_ROW_COUNT = 3;

interface Props {
  rotation: RotationEntry[];
  onSelect: (membershipId: string) => void;
  onScrollTo: (y: number) => void;
}

const RotationSection = ({rotation, onSelect, onScrollTo}: Props) => {
  const {t} = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const ownPosition =
    useAppSelector(state => selectOwnEntry(state)?.position) ?? 0;
  const layout = useRef({y: 0, height: 0});
  const availableCount = rotation.filter(isAvailable).length;
  const canReorder = isManager && availableCount > 1;

  const statusCounts = STATUSES.map(status => {
    const count = rotation.filter(entry => entry.status === status).length;
    return count > 0 && t(`board.rotation.${status}`, {count});
  });

  function scrollToOwnRow() {
    const {y, height} = layout.current;
    const rowHeight = height / rotation.length;
    onScrollTo(y + (ownPosition - 1 - CONTEXT_ROW_COUNT) * rowHeight);
  }

  return (
    <Section
      title={t('board.rotation.title')}
      detail={
        canReorder ? t('board.rotation.dragHint') : joinDetails(...statusCounts)
      }
      action={
        ownPosition > LAST_VISIBLE_POSITION
          ? {label: t('board.rotation.findMe'), onPress: scrollToOwnRow}
          : undefined
      }
      onLayout={({nativeEvent}) => {
        layout.current = nativeEvent.layout;
      }}>
      {availableCount === 0 && !isManager && (
        <FirstAvailableText rotation={rotation} />
      )}
      <RotationList
        rotation={rotation}
        canReorder={canReorder}
        onSelect={onSelect}
      />
    </Section>
  );
};

export default RotationSection;
