import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {IconTile, ListRow, usePendingPress} from '../../../components/ui';
import {colors} from '../../../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => Promise<void>;
}

/** A row that shows progress and ignores further presses while its request is pending. */
const PendingRow = ({icon, title, detail, onPress}: Props) => {
  const {isPending, handlePress} = usePendingPress(onPress);
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      detail={detail}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={handlePress}
    />
  );
};

export default PendingRow;
