import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Membership} from '../../../api/generatedApi';
import {AppText, Avatar, Touchable} from '../../../components/ui';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {selectMembershipId} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, sizes, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import StaffStatusChip from './StaffStatusChip';

interface Props {
  member: Membership;
  onPress: () => void;
}

const StaffRow = ({member, onPress}: Props) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const isSelf = useAppSelector(selectMembershipId) === member.id;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isNarrow && <Avatar name={member.displayName} isHighlighted={isSelf} />}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {joinDetails(member.displayName, isSelf && t('board.you'))}
        </AppText>
        <AppText
          variant="secondary"
          numberOfLines={member.email ? 1 : undefined}>
          {joinDetails(
            member.role === 'manager' && t('common.role.manager'),
            member.email ?? t('manage.staff.noPhone'),
          )}
        </AppText>
      </View>
      <StaffStatusChip member={member} />
      <ChevronRight color={colors.placeholder} size={sizes.icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default StaffRow;
