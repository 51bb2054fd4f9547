import {type ReactNode, useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';
import {useTransitionMs} from './MotionProvider';

const SLIDE_DISTANCE = 24;
/** Clears the tab bar and a large button above it. */
const BOTTOM_CLEARANCE = 148;

interface Props {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** Slides `children` in over the screen, near one edge. */
const FloatingLayer = ({edge, children}: Props) => {
  const insets = useSafeAreaInsets();
  const duration = useTransitionMs();
  const [translateY] = useState(
    () => new Animated.Value(edge === 'top' ? -SLIDE_DISTANCE : SLIDE_DISTANCE),
  );

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration,
      useNativeDriver: true,
    }).start();
  }, [duration, translateY]);

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[
        styles.layer,
        edge === 'top'
          ? {top: insets.top + spacing.xxs}
          : {bottom: insets.bottom + BOTTOM_CLEARANCE},
        {transform: [{translateY}]},
      ]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
  },
});

export default FloatingLayer;
