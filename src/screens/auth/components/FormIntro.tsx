import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {AppText, IconTile} from '../../../components/ui';
import {spacing, type Tone} from '../../../theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

const FormIntro = ({icon, tone = 'solid', title, message}: Props) => (
  <View style={styles.intro}>
    <View style={styles.icon}>
      <IconTile icon={icon} tone={tone} size="large" />
    </View>
    <AppText role="heading" variant="heading" isCentered>
      {title}
    </AppText>
    <AppText variant="lead" isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: {gap: spacing.xs, paddingHorizontal: spacing.lg},
  icon: {alignSelf: 'center', marginVertical: spacing.md},
});

export default FormIntro;
