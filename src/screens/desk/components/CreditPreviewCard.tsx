import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, GradientCard} from '../../../components/ui';
import {formatCredit} from '../../../i18n/formatters';
import {colors, spacing} from '../../../theme';

interface Props {
  displayName: string;
  credit: number;
  amount: number;
}

/** A technician's count before and after an adjustment of `amount`. */
const CreditPreviewCard = ({displayName, credit, amount}: Props) => {
  const {t} = useTranslation();

  function renderCredit(label: string, value: number) {
    return (
      <View accessible style={styles.credit}>
        <AppText variant="secondary" color={colors.onGradient}>
          {label}
        </AppText>
        <AppText variant="timer" color={colors.onGradient}>
          {formatCredit(value)}
        </AppText>
      </View>
    );
  }

  return (
    <GradientCard
      testID="credit-preview"
      gradient="waiting"
      style={styles.card}>
      <AppText variant="heading" color={colors.onGradient} isCentered>
        {displayName}
      </AppText>
      <View style={styles.credits}>
        {renderCredit(t('desk.adjust.now'), credit)}
        <ArrowRight color={colors.onGradient} size={spacing.xxl} />
        {renderCredit(t('desk.adjust.after'), credit + amount)}
      </View>
      <AppText variant="secondary" color={colors.onGradient} isCentered>
        {t(amount > 0 ? 'desk.adjust.later' : 'desk.adjust.sooner')}
      </AppText>
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  credits: {flexDirection: 'row', alignItems: 'center'},
  credit: {flex: 1, alignItems: 'center'},
});

export default CreditPreviewCard;
