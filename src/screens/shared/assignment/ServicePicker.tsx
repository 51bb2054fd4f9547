import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, ColorDot, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectActiveServices} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {
  colors,
  getServiceColor,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../theme';
import {joinDetails} from '../../../utils/text';

interface Props {
  selectedId: string;
  onSelect: (serviceId: string) => void;
}

/** A two-column grid of the services that are not archived. */
const ServicePicker = ({selectedId, onSelect}: Props) => {
  const {t} = useTranslation();
  const {formatMinutes, formatTurns} = useFormatters();
  const services = useAppSelector(selectActiveServices);

  return (
    <View
      role="radiogroup"
      aria-label={t('assign.service')}
      style={styles.grid}>
      {services.map(({id, name, colorHex, durationMin, turnWeight}) => {
        const {hex, tint} = getServiceColor(colorHex);
        const isSelected = id === selectedId;
        return (
          <View key={id} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={[
                styles.tile,
                isSelected && {borderColor: hex, backgroundColor: tint},
              ]}>
              <ColorDot color={hex} size={sizes.smallIcon} />
              <View style={styles.text}>
                <AppText variant="row">{name}</AppText>
                <AppText variant="caption">
                  {joinDetails(
                    formatMinutes(durationMin),
                    turnWeight !== 1 && formatTurns(turnWeight),
                  )}
                </AppText>
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '50%', padding: spacing.xs},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingLeft: spacing.sm + spacing.xxs,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: {flex: 1},
});

export default ServicePicker;
