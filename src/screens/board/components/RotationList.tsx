import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RotationEntry} from '../../../api/generatedApi';
import {Card} from '../../../components/ui';
import {sizes, spacing} from '../../../theme';
import {useDependencies} from '../../../utils/dependenciesContext';
import {isAvailable} from '../../../utils/rotation';
import {useMoveTechnician} from '../../shared/rotation/useMoveTechnician';
import MovableRow from './MovableRow';
import RotationRow from './RotationRow';

interface Drag {
  membershipId: string;
  targetIndex: number;
}

interface Props {
  rotation: RotationEntry[];
  canReorder: boolean;
  onSelect: (membershipId: string) => void;
}

/** The order on screen: the server's, with a gap opened where a dragged row would be dropped. */
function getDisplayOrder(
  rotation: RotationEntry[],
  drag: Drag | null,
): string[] {
  const ids = rotation.map(entry => entry.membershipId);
  if (!drag || !ids.includes(drag.membershipId)) {
    return ids;
  }
  const otherIds = ids.filter(id => id !== drag.membershipId);
  otherIds.splice(drag.targetIndex, 0, drag.membershipId);
  return otherIds;
}

const RotationList = ({rotation, canReorder, onSelect}: Props) => {
  const {haptics} = useDependencies();
  const moveTechnician = useMoveTechnician();
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag | null>(null);

  const displayOrder = getDisplayOrder(rotation, drag);
  const lastAvailableIndex = rotation.filter(isAvailable).length - 1;
  const getHeight = (id: string) => heightsById[id] ?? sizes.row;
  const sumHeights = (ids: string[]) =>
    ids.reduce((total, id) => total + getHeight(id), 0);

  function getTargetIndex(
    {membershipId, position}: RotationEntry,
    distance: number,
  ) {
    const index = position - 1 + Math.round(distance / getHeight(membershipId));
    return Math.min(lastAvailableIndex, Math.max(0, index));
  }

  function handleDrag(entry: RotationEntry, distance: number) {
    const targetIndex = getTargetIndex(entry, distance);
    if (targetIndex !== drag?.targetIndex) {
      haptics.triggerSelection();
      setDrag({membershipId: entry.membershipId, targetIndex});
    }
  }

  async function handleDrop(entry: RotationEntry, distance: number) {
    const targetPosition = getTargetIndex(entry, distance) + 1;
    if (targetPosition !== entry.position) {
      await moveTechnician(entry.membershipId, targetPosition);
    }
    setDrag(null);
  }

  return (
    <Card style={styles.card}>
      <View style={{height: sumHeights(displayOrder)}}>
        {rotation.map(entry => {
          const id = entry.membershipId;
          const displayIndex = displayOrder.indexOf(id);
          const isDraggable = canReorder && isAvailable(entry);
          return (
            <MovableRow
              key={id}
              top={sumHeights(displayOrder.slice(0, displayIndex))}
              hasDivider={displayIndex > 0}
              isDraggable={isDraggable}
              onHeightChange={height =>
                setHeightsById(heights => ({...heights, [id]: height}))
              }
              onDrag={distance => handleDrag(entry, distance)}
              onDrop={distance => handleDrop(entry, distance)}>
              <RotationRow
                entry={entry}
                hasDragHandle={isDraggable}
                onPress={() => onSelect(id)}
              />
            </MovableRow>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({card: {padding: spacing.xs}});

export default RotationList;
