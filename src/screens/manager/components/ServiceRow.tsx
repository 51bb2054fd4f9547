import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import type {Service} from '../../../api/generatedApi';
import {AppText, ServiceChip, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, sizes, spacing} from '../../../theme';

interface Props {
  service: Service;
  onPress: () => void;
}

const ServiceRow = ({service, onPress}: Props) => {
  const {formatMinutes, formatTurns} = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.name}>
        <ServiceChip label={service.name} colorHex={service.colorHex} />
      </View>
      <View style={styles.details}>
        <AppText variant="secondary">
          {formatMinutes(service.durationMin)}
        </AppText>
        {service.turnWeight !== 1 && (
          <AppText variant="chip" color={colors.primary}>
            {formatTurns(service.turnWeight)}
          </AppText>
        )}
      </View>
      <ChevronRight color={colors.placeholder} size={sizes.icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: {flex: 1},
  details: {alignItems: 'flex-end'},
});

export default ServiceRow;
