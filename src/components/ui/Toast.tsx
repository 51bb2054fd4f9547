import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing, tones} from '../../theme';
import AppText from './AppText';
import {useIsOverlayPresented} from './OverlayProvider';
import {useToastMessage} from './ToastProvider';
import FloatingLayer from './FloatingLayer';

interface Props {
  isInOverlay?: boolean;
}

/** A native modal covers the root view, so each overlay renders its own instance. */
const Toast = ({isInOverlay = false}: Props) => {
  const message = useToastMessage();
  const isOverlayPresented = useIsOverlayPresented();
  if (!message || isInOverlay !== isOverlayPresented) {
    return null;
  }
  const isError = message.kind === 'error';
  const Icon = isError ? CircleAlert : CircleCheck;

  return (
    <FloatingLayer edge={isInOverlay ? 'top' : 'bottom'}>
      <View
        role="alert"
        pointerEvents="none"
        style={[styles.toast, isError && styles.errorToast]}>
        <View>
          <Icon
            color={isError ? colors.surface : tones.success.text}
            size={sizes.icon}
          />
        </View>
        <AppText variant="row" color={isError ? colors.surface : colors.text}>
          {message.text}
        </AppText>
      </View>
    </FloatingLayer>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  errorToast: {backgroundColor: colors.error},
});

export default Toast;
