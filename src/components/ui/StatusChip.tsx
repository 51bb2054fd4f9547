import {StyleSheet, View} from 'react-native';
import {radii, spacing, type Tone, tones} from '../../theme';
import AppText from './AppText';

interface Props {
  label: string;
  tone: Tone;
}

const StatusChip = ({label, tone}: Props) => (
  <View style={[styles.chip, {backgroundColor: tones[tone].fill}]}>
    <AppText variant="chip" color={tones[tone].text} isNumeric>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});

export default StatusChip;
