import {type ReactNode, useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';
import {useTransitionMs} from './MotionProvider';

/** Slides `children` in over the top of the screen. */
const TopLayer = ({children}: {children: ReactNode}) => {
  const insets = useSafeAreaInsets();
  const duration = useTransitionMs();
  const [translateY] = useState(() => new Animated.Value(-sizes.row * 2));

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
        {top: insets.top + spacing.xxs, transform: [{translateY}]},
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

export default TopLayer;
