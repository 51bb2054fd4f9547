import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerNow} from '../../../hooks/useServerNow';
import {colors, radii, spacing} from '../../../theme';
import {getWorkTotals} from '../../../utils/workedTime';
import WorkTotalsRow from '../../shared/shifts/WorkTotalsRow';
import type {OpenShift} from '../openShift';

interface Props {
  openShift: OpenShift;
}

const ClockOutTotals = ({openShift: {shift, earlierWorkedMin}}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const totals = getWorkTotals([shift], useServerNow());

  return (
    <View style={styles.panel}>
      <WorkTotalsRow totals={totals} />
      {earlierWorkedMin > 0 && (
        <AppText variant="secondary">
          {t('clock.clockOutSheet.dayTotal', {
            duration: formatDuration(earlierWorkedMin + totals.workedMin),
          })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
});

export default ClockOutTotals;
