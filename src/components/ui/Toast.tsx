import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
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
          <Icon color={colors.surface} size={sizes.icon} />
        </View>
        <AppText variant="row" color={colors.surface}>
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
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  errorToast: {backgroundColor: colors.error},
});

export default Toast;
