import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, ColorDot} from '../../../components/ui';
import {selectConnectionStatus} from '../../../redux/connection/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, radii, shadows, spacing, tones} from '../../../theme';

/** While the feed is reconnecting, `ConnectionBanner` replaces this chip. */
const LiveChip = () => {
  const {t} = useTranslation();
  const status = useAppSelector(selectConnectionStatus);
  if (status === 'reconnecting') {
    return null;
  }
  const isLive = status === 'live';
  return (
    <View style={styles.chip}>
      <ColorDot size={8} color={isLive ? colors.live : colors.controlBorder} />
      <AppText
        variant="chip"
        color={isLive ? tones.success.text : colors.textSecondary}>
        {t(`common.connection.${status}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});

export default LiveChip;
