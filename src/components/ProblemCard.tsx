import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../theme';
import {AppText, Card, IconTile, useAnnouncement} from './ui';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do about the problem. */
  message: string;
  children?: ReactNode;
}

/** Explains a problem and announces it to screen readers. */
const ProblemCard = ({
  icon,
  tone = 'error',
  title,
  message,
  children,
}: Props) => {
  useAnnouncement(`${title}\n${message}`);
  return (
    <Card>
      <View role="alert" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size="medium" />
        <View style={styles.text}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="lead">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
});

export default ProblemCard;
