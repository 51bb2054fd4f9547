import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import ListCard from './ListCard';

interface Props {
  /** Adds a large block for the screen's main card. */
  hasBanner?: boolean;
  rowCount?: number;
}

const Skeleton = ({hasBanner = false, rowCount = 5}: Props) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}>
      {hasBanner && <View style={[styles.block, styles.banner]} />}
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, styles.circle]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.lg},
  block: {borderRadius: radii.banner, backgroundColor: colors.skeleton},
  banner: {height: 100},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.md,
  },
  circle: {width: 36, height: 36},
  lines: {flex: 1, gap: spacing.sm},
  longLine: {width: '55%', height: 12},
  shortLine: {width: '30%', height: 10},
});

export default Skeleton;
