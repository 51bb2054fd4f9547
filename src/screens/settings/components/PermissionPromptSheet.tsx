import BellRing from 'lucide-react-native/icons/bell-ring';
import Coffee from 'lucide-react-native/icons/coffee';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  IconTile,
  ModalSheet,
} from '../../../components/ui';
import {selectOwnEntry} from '../../../redux/board/selectors';
import {selectNotificationPermission} from '../../../redux/notifications/selectors';
import {requestNotificationPermission} from '../../../redux/notifications/thunks';
import {selectIsPermissionPromptDismissed} from '../../../redux/settings/selectors';
import {permissionPromptDismissed} from '../../../redux/settings/slice';
import {
  type RootState,
  useAppDispatch,
  useAppSelector,
} from '../../../redux/store';
import {spacing} from '../../../theme';
import LockedPhoneNotice from './LockedPhoneNotice';

const ALERT_TYPES = [
  {key: 'turn', icon: BellRing, tone: 'brand'},
  {key: 'next', icon: ListOrdered, tone: 'success'},
  {key: 'break', icon: Coffee, tone: 'info'},
] as const;

/** The sheet waits while she has a turn, so it never covers My Turn. */
function selectIsPromptDue(state: RootState): boolean {
  return (
    selectOwnEntry(state)?.status === 'available' &&
    selectNotificationPermission(state) === 'undetermined' &&
    !selectIsPermissionPromptDismissed(state)
  );
}

/** Explains notifications after clock-in, before the OS shows its one-time prompt. */
const PermissionPromptSheet = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsPromptDue);
  const dismissPrompt = () => dispatch(permissionPromptDismissed());

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    dismissPrompt();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('notifications.prompt.title')}
      onClose={dismissPrompt}
      footer={
        <>
          <ActionButton
            label={t('notifications.turnOn')}
            onPress={requestPermission}
          />
          <ActionButton
            variant="text"
            label={t('common.notNow')}
            onPress={dismissPrompt}
          />
        </>
      }>
      <AppText>{t('notifications.prompt.message')}</AppText>
      {ALERT_TYPES.map(({key, icon, tone}) => (
        <View key={key} style={styles.alertType}>
          <IconTile icon={icon} tone={tone} />
          <AppText variant="row">{t(`notifications.prompt.${key}`)}</AppText>
        </View>
      ))}
      <LockedPhoneNotice />
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  alertType: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});

export default PermissionPromptSheet;
