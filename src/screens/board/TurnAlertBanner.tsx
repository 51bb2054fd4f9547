import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  IconButton,
  IconTile,
  FloatingLayer,
  Touchable,
  useAnnouncement,
} from '../../components/ui';
import {useBoardLookups} from '../../hooks/useBoardLookups';
import {selectOpenTurnId, selectOwnEntry} from '../../redux/board/selectors';
import {myTurnOpened} from '../../redux/board/slice';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {colors, radii, shadows, spacing} from '../../theme';
import {isNext} from '../../utils/rotation';
import {joinDetails} from '../../utils/text';
import {useTurnAlerts} from './useTurnAlerts';

/** Stays over any screen until the turn is opened, started or dismissed. */
const TurnAlertBanner = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getService} = useBoardLookups();
  const {alert, dismissAlert} = useTurnAlerts();
  const ownEntry = useAppSelector(selectOwnEntry);
  const isOpened = useAppSelector(selectOpenTurnId) === alert?.turn.id;

  const title =
    alert?.kind === 'assigned'
      ? t('board.alert.assigned')
      : alert && t(`board.outcome.${alert.kind}`);
  const detail =
    alert &&
    joinDetails(
      getService(alert.turn.serviceId).name,
      alert.turn.customerLabel,
    );
  useAnnouncement(joinDetails(title, detail));
  useAnnouncement(
    ownEntry && isNext(ownEntry) ? t('board.banner.next') : undefined,
  );

  useEffect(() => {
    if (isOpened) {
      dismissAlert();
    }
  }, [dismissAlert, isOpened]);

  if (!alert) {
    return null;
  }
  const isAssigned = alert.kind === 'assigned';
  return (
    <FloatingLayer edge="top">
      <View testID="turn-alert" style={styles.banner}>
        <Touchable
          onPress={() => dispatch(myTurnOpened(alert.turn.id))}
          style={styles.content}>
          <IconTile
            size="medium"
            icon={isAssigned ? BellRing : Ban}
            tone={isAssigned ? 'solid' : 'warning'}
          />
          <View style={styles.text}>
            <AppText variant="section">{title}</AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {detail}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon={X}
          label={t('board.alert.dismiss')}
          onPress={dismissAlert}
        />
      </View>
    </FloatingLayer>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
});

export default TurnAlertBanner;
