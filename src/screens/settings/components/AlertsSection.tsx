import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sun from 'lucide-react-native/icons/sun';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Section,
  SwitchRow,
} from '../../../components/ui';
import {selectNotificationPermission} from '../../../redux/notifications/selectors';
import {requestNotificationPermission} from '../../../redux/notifications/thunks';
import {selectIsKeepAwakeEnabled} from '../../../redux/settings/selectors';
import {keepAwakeChosen} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import {useDependencies} from '../../../utils/dependenciesContext';
import LockedPhoneNotice from './LockedPhoneNotice';

const AlertsSection = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {notifications, device} = useDependencies();
  const permission = useAppSelector(selectNotificationPermission);
  const isKeepAwakeEnabled = useAppSelector(state =>
    selectIsKeepAwakeEnabled(state, device.platform),
  );
  const isOff = permission === 'denied' || permission === 'undetermined';

  // The OS prompts only once, and iOS lists no notification setting before it has.
  const changePermission = () =>
    permission === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : notifications.openSettings();

  return (
    <Section title={t('settings.alerts')}>
      <ListCard>
        <View>
          <ListRow
            leading={
              <IconTile
                icon={isOff ? BellOff : Bell}
                tone={isOff ? 'warning' : 'success'}
              />
            }
            title={t('settings.notifications.title')}
            detail={
              permission ? t(`settings.notifications.${permission}`) : undefined
            }
            onPress={changePermission}
          />
          {isOff && (
            <View style={styles.warning}>
              <Notice
                tone="warning"
                message={t('settings.notifications.warning')}
              />
              <ActionButton
                variant="secondary"
                size="small"
                label={t(
                  permission === 'denied'
                    ? 'common.openSettings'
                    : 'notifications.turnOn',
                )}
                onPress={changePermission}
              />
            </View>
          )}
        </View>
        <SwitchRow
          leading={<IconTile icon={Sun} />}
          title={t('settings.keepAwake.title')}
          detail={t('settings.keepAwake.detail')}
          value={isKeepAwakeEnabled}
          onChange={value => dispatch(keepAwakeChosen(value))}
        />
      </ListCard>
      <LockedPhoneNotice />
    </Section>
  );
};

const styles = StyleSheet.create({
  warning: {gap: spacing.sm, padding: spacing.md, paddingTop: 0},
});

export default AlertsSection;
