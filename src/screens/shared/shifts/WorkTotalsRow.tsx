import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';
import type {WorkTotals} from '../../../utils/workedTime';

interface Props {
  totals: WorkTotals;
}

const WorkTotalsRow = ({totals}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();

  return (
    <View testID="work-totals" style={styles.row}>
      <View accessible>
        <AppText variant="secondary">{t('today.worked')}</AppText>
        <AppText variant="title" isNumeric>
          {formatDuration(totals.workedMin)}
        </AppText>
      </View>
      <View style={styles.secondaryTotals}>
        <View accessible>
          <AppText variant="secondary">{t('today.breaks')}</AppText>
          <AppText variant="section" isNumeric>
            {formatDuration(totals.breakMin)}
          </AppText>
        </View>
        <View accessible>
          <AppText variant="secondary">{t('today.turns')}</AppText>
          <AppText variant="section" isNumeric>
            {totals.turnCount}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  secondaryTotals: {
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingBottom: spacing.xxs,
  },
});

export default WorkTotalsRow;
