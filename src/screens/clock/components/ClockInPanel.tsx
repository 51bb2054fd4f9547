import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClockInMutation} from '../../../api/generatedApi';
import {AppText, StatusChip, useShowToast} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  type LocationProblem,
  useLocationFix,
} from '../../../hooks/useLocationFix';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import ClockInProblem from '../../shared/clockIn/ClockInProblem';
import ClockInButton from './ClockInButton';

interface Props {
  workedTodayMin: number;
}

const ClockInPanel = ({workedTodayMin}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const showToast = useShowToast();
  const shop = useAppSelector(selectShop);
  const readFix = useLocationFix();
  const [clockIn, {error, isLoading, reset}] = useClockInMutation();
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  async function handleClockIn() {
    reset();
    setProblem(null);
    const result = await readFix();
    if (result.problem) {
      setProblem(result.problem);
      return;
    }
    const {data: shift} = await clockIn({locationFix: result.fix});
    if (shift) {
      showToast({kind: 'success', text: t('clock.clockedIn')});
    }
  }

  return (
    <>
      <View style={styles.main}>
        <StatusChip tone="neutral" label={t('clock.notClockedIn')} />
        <ClockInButton
          progressLabel={t(isLoading ? 'clock.clockingIn' : 'clock.locating')}
          onPress={handleClockIn}
        />
        {!problem && !error && (
          <View style={styles.notes}>
            {workedTodayMin > 0 && (
              <AppText variant="section" isCentered>
                {t('clock.workedEarlier', {
                  duration: formatDuration(workedTodayMin),
                })}
              </AppText>
            )}
            <AppText variant="lead" isCentered>
              {t('clock.clockInHint', {shop: shop?.name})}
            </AppText>
          </View>
        )}
      </View>
      <ClockInProblem problem={problem} error={error} onRecheck={setProblem} />
    </>
  );
};

const styles = StyleSheet.create({
  main: {alignItems: 'center', gap: spacing.lg},
  notes: {gap: spacing.sm, paddingHorizontal: spacing.xxl},
});

export default ClockInPanel;
