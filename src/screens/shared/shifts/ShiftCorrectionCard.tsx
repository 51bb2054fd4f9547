import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ShiftCorrection} from '../../../api/generatedApi';
import {AppText, Card, IconTile} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, sizes, spacing} from '../../../theme';
import {getCorrectionChanges} from './correctionChanges';

interface Props {
  correction: ShiftCorrection;
  date: string;
  style?: StyleProp<ViewStyle>;
}

const ShiftCorrectionCard = ({correction, date, style}: Props) => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {correctedByName: name, reason} = correction;
  const isAddition = !correction.before;

  return (
    <Card style={style}>
      <View accessible style={styles.header}>
        <IconTile icon={PencilLine} tone="info" />
        <View style={styles.text}>
          <AppText variant="row">
            {t(
              isAddition
                ? 'today.correction.addedBy'
                : 'today.correction.correctedBy',
              {name},
            )}
          </AppText>
          <AppText variant="secondary">
            {t('today.correction.reason', {reason})}
          </AppText>
        </View>
      </View>
      {!isAddition &&
        getCorrectionChanges(t, formatters, correction, date).map(
          ({key, ...change}) => (
            <View
              key={key}
              accessible
              role="group"
              aria-label={t('today.correction.change', change)}
              style={styles.change}>
              <AppText variant="secondary" style={styles.label}>
                {change.label}
              </AppText>
              <View style={styles.values}>
                <AppText variant="secondary">{change.before}</AppText>
                <ArrowRight
                  color={colors.textSecondary}
                  size={sizes.smallIcon}
                />
                <AppText variant="label">{change.after}</AppText>
              </View>
            </View>
          ),
        )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
  change: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  label: {flexGrow: 1},
  values: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});

export default ShiftCorrectionCard;
