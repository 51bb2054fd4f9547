import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RotationEntry} from '../../../api/generatedApi';
import {ActionButton} from '../../../components/ui';
import {spacing} from '../../../theme';
import {useMoveTechnician} from '../rotation/useMoveTechnician';

interface Props {
  entry: RotationEntry;
  availableCount: number;
}

const MoveButtons = ({
  entry: {membershipId, position},
  availableCount,
}: Props) => {
  const {t} = useTranslation();
  const moveTechnician = useMoveTechnician();

  return (
    <View style={styles.row}>
      <ActionButton
        variant="secondary"
        size="small"
        icon={ArrowUp}
        label={t('board.rotation.moveUp')}
        isDisabled={position === 1}
        onPress={() => moveTechnician(membershipId, position - 1)}
        style={styles.button}
      />
      <ActionButton
        variant="secondary"
        size="small"
        icon={ArrowDown}
        label={t('board.rotation.moveDown')}
        isDisabled={position === availableCount}
        onPress={() => moveTechnician(membershipId, position + 1)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});

export default MoveButtons;
