import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {type ReactNode, useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTransitionMs} from '../../../components/ui';
import {colors, radii, shadows, sizes} from '../../../theme';

interface Props {
  /** The row's distance from the top of the list. A change is animated. */
  top: number;
  hasDivider: boolean;
  isDraggable: boolean;
  onHeightChange: (height: number) => void;
  /** `distance` is the vertical movement since the drag began. */
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
  children: ReactNode;
}

const MovableRow = ({
  top,
  hasDivider,
  isDraggable,
  onHeightChange,
  onDrag,
  onDrop,
  children,
}: Props) => {
  const duration = useTransitionMs();
  const [translateY] = useState(() => new Animated.Value(top));
  const [dragStartTop, setDragStartTop] = useState<number | null>(null);
  const isDragging = dragStartTop !== null;

  useEffect(() => {
    if (!isDragging) {
      // The JavaScript driver keeps the touch area in step with the drawn position.
      Animated.timing(translateY, {
        toValue: top,
        duration,
        useNativeDriver: false,
      }).start();
    }
  }, [duration, isDragging, top, translateY]);

  // The drag activates before the scroll view's threshold, so the list does not scroll instead.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => setDragStartTop(top))
    .onUpdate(({translationY}) => {
      translateY.setValue((dragStartTop ?? top) + translationY);
      onDrag(translationY);
    })
    .onEnd(({translationY}, isCompleted) => {
      setDragStartTop(null);
      onDrop(isCompleted ? translationY : 0);
    });

  return (
    <Animated.View
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && onHeightChange(layout.height)
      }
      style={[
        styles.row,
        isDragging && styles.draggedRow,
        {transform: [{translateY}]},
      ]}>
      {hasDivider && !isDragging && <View style={styles.divider} />}
      {children}
      {isDraggable && (
        <GestureDetector gesture={dragGesture}>
          <View
            aria-hidden
            collapsable={false}
            testID="drag-handle"
            style={styles.handle}>
            <GripVertical color={colors.placeholder} size={sizes.icon} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
  draggedRow: {
    zIndex: 1,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  divider: {
    ...StyleSheet.absoluteFill,
    height: 1,
    backgroundColor: colors.divider,
  },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default MovableRow;
