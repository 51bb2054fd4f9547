import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../../theme';
import AppText from './AppText';
import IconTile from './IconTile';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the free space of a screen that has no content to show. */
const EmptyMessage = ({icon, tone, title, message, children}: Props) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size="large" />
    <View style={styles.text}>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="lead" isCentered>
        {message}
      </AppText>
    </View>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  text: {alignSelf: 'stretch', gap: spacing.sm},
  actions: {alignSelf: 'stretch', gap: spacing.sm},
});

export default EmptyMessage;
