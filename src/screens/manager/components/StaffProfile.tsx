import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Membership} from '../../../api/generatedApi';
import {
  AppText,
  Avatar,
  IconTile,
  ListCard,
  ListRow,
  StatusChip,
} from '../../../components/ui';
import {selectActiveServices} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import StaffStatusChip from './StaffStatusChip';

interface Props {
  member: Membership;
}

const StaffProfile = ({member}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useAppSelector(selectActiveServices);
  const serviceCount = services.length;
  const skillCount = services.filter(
    ({id}) => !member.excludedServiceIds.includes(id),
  ).length;

  return (
    <ListCard>
      <View style={styles.identity}>
        <Avatar name={member.displayName} isHighlighted />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {member.displayName}
          </AppText>
          <AppText variant="secondary">
            {member.email ?? t('manage.staff.noPhone')}
          </AppText>
          <View style={styles.chips}>
            <StatusChip
              label={t(`common.role.${member.role}`)}
              tone="neutral"
            />
            <StaffStatusChip member={member} />
          </View>
        </View>
      </View>
      <ListRow
        leading={<IconTile icon={Pencil} />}
        title={t('manage.staff.rename')}
        onPress={() => navigation.navigate('StaffName', {member})}
      />
      {serviceCount > 0 && (
        <ListRow
          leading={<IconTile icon={Sparkles} />}
          title={t('manage.skills.title')}
          detail={
            skillCount === serviceCount
              ? t('manage.skills.all')
              : t('manage.skills.some', {skillCount, serviceCount})
          }
          onPress={() => navigation.navigate('StaffSkills', {member})}
        />
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  text: {flex: 1},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

export default StaffProfile;
