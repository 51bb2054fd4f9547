import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board, Shop} from '../../../api/generatedApi';
import {AppText, GradientCard} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';

const METRIC_NAMES = ['clockedIn', 'turnsToday', 'waiting'] as const;

interface Props {
  shop: Shop;
  board: Board | null;
}

function getMetrics({rotation, offDuty, waitlist}: Board) {
  return {
    clockedIn: rotation.length,
    turnsToday: [...rotation, ...offDuty].reduce(
      (total, record) => total + record.turnsToday,
      0,
    ),
    waiting: waitlist.length,
  };
}

const ShopOverviewCard = ({shop, board}: Props) => {
  const {t} = useTranslation();
  const metrics = board && getMetrics(board);

  return (
    <GradientCard gradient="brand">
      <View>
        <AppText variant="title" color={colors.onGradient} numberOfLines={2}>
          {shop.name}
        </AppText>
        {!!shop.addressText && (
          <AppText
            variant="secondary"
            color={colors.onGradient}
            numberOfLines={2}>
            {shop.addressText}
          </AppText>
        )}
      </View>
      {metrics && (
        <View style={styles.metrics}>
          {METRIC_NAMES.map(name => (
            <View key={name} accessible style={styles.metric}>
              <AppText variant="heading" color={colors.onGradient} isNumeric>
                {metrics[name]}
              </AppText>
              <AppText variant="caption" color={colors.onGradient} isCentered>
                {t(`manage.overview.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  metrics: {flexDirection: 'row', gap: spacing.sm},
  metric: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.onGradientFill,
  },
});

export default ShopOverviewCard;
