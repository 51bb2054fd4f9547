import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, opacities, radii, sizes, spacing} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import {useTransitionMs} from './MotionProvider';
import {useOverlay} from './OverlayProvider';
import Toast from './Toast';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

interface Props {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet for reading and for short choices. A form with a keyboard belongs on a screen. */
const ModalSheet = ({isVisible, title, onClose, footer, children}: Props) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const transitionMs = useTransitionMs();
  // iOS does not present the modal of a screen that is not in the window.
  const isScreenFocused = useIsFocused();
  const overlay = useOverlay(isVisible && isScreenFocused);
  const [dragOffset] = useState(() => new Animated.Value(0));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({translationY}) =>
      dragOffset.setValue(Math.max(0, translationY)),
    )
    .onEnd(({translationY}) => {
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: transitionMs,
        useNativeDriver: true,
      }).start();
    });

  return (
    <Modal
      {...overlay}
      aria-label={title}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={transitionMs}
      // The library's own backdrop is an unlabeled screen reader stop.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={opacities.backdrop}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      useNativeDriver
      style={styles.modal}>
      <GestureHandlerRootView style={styles.gestureRoot}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              maxHeight: height - insets.top - spacing.xxl,
              paddingBottom: Math.max(spacing.lg, insets.bottom),
              transform: [{translateY: dragOffset}],
            },
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <IconButton
                  icon={X}
                  variant="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </GestureHandlerRootView>
      <Toast isInOverlay />
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {justifyContent: 'flex-end', margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  gestureRoot: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
});

export default ModalSheet;
