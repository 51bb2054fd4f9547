import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import TimePickerModal from '../../../components/TimePickerModal';
import {
  AppText,
  SegmentedControl,
  useAnnouncement,
} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, spacing} from '../../../theme';
import {useShopCalendar} from '../useShopCalendar';
import {
  findRepeatedTimes,
  getWallTime,
  resolveWallTime,
  type WallTime,
} from '../wallTime';
import DateButton from './DateButton';
import PickerButton from './PickerButton';

interface Props {
  label: string;
  /** Replaces `label` for screen readers and in the pickers, where several fields share a label. */
  fullLabel?: string;
  instant: string | null;
  /** Where the pickers start while `instant` is empty. */
  initialValue: WallTime;
  hasDate?: boolean;
  /** Shown under the field; `error` replaces it. */
  hint?: string;
  error?: string;
  onChange: (instant: string) => void;
}

/** Shows and picks an instant in the shop's time zone. */
const InstantField = ({
  label,
  fullLabel = label,
  instant,
  initialValue,
  hasDate = true,
  hint,
  error,
  onChange,
}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {timeZone} = useShopCalendar();
  const [isPickingTime, setIsPickingTime] = useState(false);
  // A date without a time is not an instant yet.
  const [pendingDate, setPendingDate] = useState<string>();
  useAnnouncement(error);

  const wallTime = instant
    ? getWallTime(instant, timeZone)
    : {...initialValue, date: pendingDate ?? initialValue.date};
  const repeatedTimes = instant && findRepeatedTimes(instant, timeZone);

  function changeWallTime(changes: Partial<WallTime>) {
    const next = {...wallTime, ...changes};
    if (
      !instant ||
      next.date !== wallTime.date ||
      next.time !== wallTime.time
    ) {
      onChange(resolveWallTime(next, timeZone, instant));
    }
  }

  return (
    <View testID={fullLabel} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.row}>
        {hasDate && (
          <View style={styles.column}>
            <DateButton
              label={t('timesheets.editor.dateOf', {field: fullLabel})}
              date={wallTime.date}
              error={error}
              onChange={date =>
                instant ? changeWallTime({date}) : setPendingDate(date)
              }
            />
          </View>
        )}
        <View style={styles.column}>
          <PickerButton
            icon={Clock}
            label={t('timesheets.editor.timeOf', {field: fullLabel})}
            text={
              instant ? formatTime(instant) : t('timesheets.editor.setTime')
            }
            isPlaceholder={!instant}
            error={error}
            onPress={() => setIsPickingTime(true)}
          />
        </View>
      </View>
      {!!error && (
        <AppText role="alert" variant="secondary" color={colors.error}>
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="secondary">{hint}</AppText>}
      {!!repeatedTimes && (
        <>
          <AppText variant="secondary">
            {t('timesheets.editor.repeated.question')}
          </AppText>
          <SegmentedControl
            label={fullLabel}
            options={[
              {
                value: repeatedTimes.first,
                label: t('timesheets.editor.repeated.first'),
              },
              {
                value: repeatedTimes.second,
                label: t('timesheets.editor.repeated.second'),
              },
            ]}
            value={instant}
            onChange={onChange}
          />
        </>
      )}
      <TimePickerModal
        isVisible={isPickingTime}
        title={fullLabel}
        value={wallTime.time}
        onChange={time => changeWallTime({time})}
        onClose={() => setIsPickingTime(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.xs + spacing.xxs},
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
});

export default InstantField;
