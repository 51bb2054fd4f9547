import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, GradientCard} from '../../../components/ui';
import {selectAccount} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, radii, sizes, spacing} from '../../../theme';
import {getInitials} from '../../../utils/names';
import {joinDetails} from '../../../utils/text';

const AVATAR_SIZE = 52;

const ProfileCard = () => {
  const {t} = useTranslation();
  const account = useAppSelector(selectAccount);
  if (!account?.membership || !account.shop) {
    return null;
  }
  const {user, membership, shop} = account;

  return (
    <GradientCard gradient="brand">
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          <AppText
            variant="heading"
            color={colors.primary}
            maxFontSizeMultiplier={1.2}>
            {getInitials(membership.displayName)}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color={colors.onGradient}>
            {membership.displayName}
          </AppText>
          <AppText
            variant="secondary"
            color={colors.onGradient}
            numberOfLines={1}
            ellipsizeMode="middle">
            {user.email}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.shop]}>
        <Store color={colors.onGradient} size={sizes.icon} />
        <View style={styles.text}>
          <AppText variant="row" color={colors.onGradient}>
            {shop.name}
          </AppText>
          <AppText variant="secondary" color={colors.onGradient}>
            {joinDetails(t(`common.role.${membership.role}`), shop.addressText)}
          </AppText>
        </View>
      </View>
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  shop: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.onGradientFill,
  },
});

export default ProfileCard;
