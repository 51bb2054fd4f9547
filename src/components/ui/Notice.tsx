import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type Tone, tones} from '../../theme';
import AppText from './AppText';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted line of explanation. An error is also announced to screen readers. */
const Notice = ({message, tone = 'error', icon: Icon = CircleAlert}: Props) => {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  if (!message) {
    return null;
  }
  const {text, fill} = tones[tone];
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: fill}]}>
      <View>
        <Icon color={text} size={sizes.icon} />
      </View>
      <AppText variant="secondary" color={text}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.input,
  },
});

export default Notice;
