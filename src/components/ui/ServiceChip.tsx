import {StyleSheet, View} from 'react-native';
import {getServiceColor, radii, spacing} from '../../theme';
import AppText from './AppText';
import ColorDot from './ColorDot';

interface Props {
  label: string;
  colorHex: string;
}

const ServiceChip = ({label, colorHex}: Props) => {
  const {hex, tint, text} = getServiceColor(colorHex);
  return (
    <View testID="service-chip" style={[styles.chip, {backgroundColor: tint}]}>
      <ColorDot color={hex} />
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs + spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.button,
  },
});

export default ServiceChip;
