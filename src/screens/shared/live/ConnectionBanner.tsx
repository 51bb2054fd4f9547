import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, useAnnouncement} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  selectConnectionStatus,
  selectLastUpdateAt,
} from '../../../redux/connection/selectors';
import {useAppSelector} from '../../../redux/store';
import {radii, sizes, spacing, tones} from '../../../theme';
import {getMinutesSince} from '../../../utils/time';
import LiveText from './LiveText';

/** An older update could be mistaken for one of today, so it is shown with its date. */
const MAX_UNDATED_AGE_MIN = 6 * 60;

const ReconnectingStrip = () => {
  const {t} = useTranslation();
  const {formatDateTime, formatTime} = useFormatters();
  const lastUpdateAt = useAppSelector(selectLastUpdateAt);
  useAnnouncement(t('common.connection.reconnecting'));

  return (
    <View role="status" style={styles.strip}>
      <WifiOff color={tones.warning.text} size={sizes.smallIcon} />
      <AppText variant="label" color={tones.warning.text} style={styles.title}>
        {t('common.connection.reconnecting')}
      </AppText>
      {lastUpdateAt && (
        <LiveText
          variant="secondary"
          color={tones.warning.text}
          getText={nowMs => {
            const isOld =
              getMinutesSince(lastUpdateAt, nowMs) > MAX_UNDATED_AGE_MIN;
            const format = isOld ? formatDateTime : formatTime;
            return t('common.connection.lastUpdate', {
              time: format(lastUpdateAt),
            });
          }}
        />
      )}
    </View>
  );
};

/** Renders nothing while the live feed is connected. */
const ConnectionBanner = () =>
  useAppSelector(selectConnectionStatus) === 'reconnecting' && (
    <ReconnectingStrip />
  );

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: tones.warning.fill,
  },
  title: {flexGrow: 1},
});

export default ConnectionBanner;
