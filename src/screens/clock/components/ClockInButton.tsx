import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText, Touchable, usePendingPress} from '../../../components/ui';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {colors, gradients, radii, shadows, spacing} from '../../../theme';
import {useDependencies} from '../../../utils/dependenciesContext';

const DIAMETER = 208;
const NARROW_DIAMETER = 184;
const ICON_SIZE = 40;

interface Props {
  /** Replaces the label while the promise of `onPress` is pending. */
  progressLabel: string;
  onPress: () => Promise<void>;
}

const ClockInButton = ({progressLabel, onPress}: Props) => {
  const {t} = useTranslation();
  const {Gradient} = useDependencies().views;
  const {isPending, handlePress} = usePendingPress(onPress);
  const diameter = useIsNarrow() ? NARROW_DIAMETER : DIAMETER;
  const label = isPending ? progressLabel : t('clock.clockIn');

  return (
    <View style={styles.halo}>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        onPress={handlePress}
        style={[styles.button, {width: diameter, height: diameter}]}>
        <View style={styles.background}>
          <Gradient colors={gradients.brand} />
        </View>
        <View style={styles.icon}>
          {isPending ? (
            <ActivityIndicator
              size="large"
              color={colors.onGradient}
              aria-hidden
            />
          ) : (
            <MapPin color={colors.onGradient} size={ICON_SIZE} />
          )}
        </View>
        <AppText
          variant={isPending ? 'section' : 'title'}
          color={colors.onGradient}
          maxFontSizeMultiplier={1.3}
          isCentered>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  halo: {
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.primaryHalo,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.button,
  },
  background: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  icon: {height: ICON_SIZE, justifyContent: 'center'},
});

export default ClockInButton;
