import {StyleSheet, View, type ViewProps} from 'react-native';
import {
  type GradientName,
  gradients,
  radii,
  shadows,
  spacing,
} from '../../theme';
import {useDependencies} from '../../utils/dependenciesContext';

interface Props extends ViewProps {
  gradient: GradientName;
}

/** The one card of a screen that carries its main fact. */
const GradientCard = ({gradient, children, style, ...viewProps}: Props) => {
  const {Gradient} = useDependencies().views;
  const gradientColors = gradients[gradient];
  return (
    <View
      style={[styles.card, {backgroundColor: gradientColors[1]}, style]}
      {...viewProps}>
      <View style={styles.background}>
        <Gradient colors={gradientColors} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg + spacing.xxs,
    borderRadius: radii.banner,
    boxShadow: shadows.banner,
  },
  background: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radii.banner,
  },
});

export default GradientCard;
