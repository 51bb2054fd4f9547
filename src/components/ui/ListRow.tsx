import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  title: string;
  detail?: string;
  titleColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

const ListRow = ({
  title,
  detail,
  titleColor,
  leading,
  trailing,
  onPress,
}: Props) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {!!detail && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <ChevronRight color={colors.placeholder} size={sizes.icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default ListRow;
