import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {colors, radii, spacing} from '../../../theme';

const BADGE_SIZE = 64;
const NARROW_BADGE_SIZE = 52;
/** A longer title wraps in the banner type on a 390 pt phone. */
const MAX_LARGE_TITLE_LENGTH = 15;

interface Props {
  /** A short text, such as the position, or an icon. */
  badge: string | LucideIcon;
  eyebrow?: string;
  title: string;
  children?: ReactNode;
}

/** The badge and the text of a gradient card. */
const BannerContent = ({badge: Badge, eyebrow, title, children}: Props) => {
  const isNarrow = useIsNarrow();
  const size = isNarrow ? NARROW_BADGE_SIZE : BADGE_SIZE;
  const isCompact = isNarrow || title.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.badge, {minWidth: size, height: size}]}>
        {typeof Badge === 'string' ? (
          <AppText
            variant={isNarrow ? 'heading' : 'title'}
            color={colors.onGradient}
            maxFontSizeMultiplier={1.2}>
            {Badge}
          </AppText>
        ) : (
          <Badge color={colors.onGradient} size={size / 2} />
        )}
      </View>
      <View style={styles.text}>
        {!!eyebrow && (
          <AppText variant="secondary" color={colors.onGradient}>
            {eyebrow}
          </AppText>
        )}
        <AppText
          variant={isCompact ? 'title' : 'banner'}
          color={colors.onGradient}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + spacing.xxs,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.onGradientBorder,
    borderRadius: radii.card,
    backgroundColor: colors.onGradientFill,
  },
  text: {flex: 1, gap: spacing.xxs},
});

export default BannerContent;
