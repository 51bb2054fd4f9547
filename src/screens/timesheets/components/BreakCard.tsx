import Coffee from 'lucide-react-native/icons/coffee';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, IconButton, IconTile} from '../../../components/ui';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import {MINUTE_MS} from '../../../utils/time';
import {
  type BreakTimes,
  type DraftBreak,
  editBreak,
  UNSET,
} from '../shiftEdits';
import type {ShiftFormState} from '../useShiftForm';
import {useShopCalendar} from '../useShopCalendar';
import {getWallTime} from '../wallTime';
import InstantField from './InstantField';

const INITIAL_START_TIME = '12:00';

interface Props {
  form: ShiftFormState;
  shiftBreak: DraftBreak;
  /** The index in the draft, which the server's errors refer to. */
  index: number;
  /** The position among the visible breaks, from 1. */
  number: number;
  shiftDate: string;
}

const BreakCard = ({form, shiftBreak, index, number, shiftDate}: Props) => {
  const {key, kind, startAt, endAt} = shiftBreak;
  const {draft, edits, setEdits, getTimeError, lastPreview} = form;
  const {t} = useTranslation();
  const {timeZone, getDate, getToday} = useShopCalendar();
  const breakLengthMin = useAppSelector(
    state => selectShop(state)?.breakLengthMin ?? 0,
  );

  const shiftEndDate = draft.clockOutAt === null ? getToday() : shiftDate;
  const hasDate =
    shiftEndDate !== shiftDate ||
    [draft.clockOutAt, startAt, endAt].some(
      instant => instant && getDate(instant) !== shiftDate,
    );
  const initialValue = startAt
    ? getWallTime(startAt, timeZone)
    : {date: shiftDate, time: INITIAL_START_TIME};

  const changeTimes = (times: Partial<BreakTimes>) =>
    setEdits(editBreak(edits, key, times));

  /** A new break starts with the shop's break length. */
  function changeStart(instant: string) {
    const defaultEnd = new Date(
      Date.parse(instant) + breakLengthMin * MINUTE_MS,
    );
    changeTimes(
      endAt === UNSET
        ? {startAt: instant, endAt: defaultEnd.toISOString()}
        : {startAt: instant},
    );
  }

  function getEndHint() {
    if (lastPreview?.shortenedBreakIds.includes(key)) {
      return t('timesheets.editor.break.shortened');
    }
    return endAt === null ? t('timesheets.editor.break.open') : undefined;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Coffee} tone="info" />
        <View style={styles.column}>
          <AppText variant="row">
            {t('timesheets.editor.break.title', {number})}
          </AppText>
          {kind === 'auto' && (
            <AppText variant="secondary">
              {t('timesheets.editor.break.automatic')}
            </AppText>
          )}
        </View>
        <IconButton
          variant="muted"
          icon={Trash2}
          label={t('timesheets.editor.break.remove', {number})}
          onPress={() =>
            setEdits({
              ...edits,
              removedBreakKeys: [...edits.removedBreakKeys, key],
            })
          }
        />
      </View>
      <View style={[styles.fields, !hasDate && styles.row]}>
        <View style={!hasDate && styles.column}>
          <InstantField
            label={t('timesheets.editor.break.start')}
            fullLabel={t('timesheets.editor.break.startOf', {number})}
            instant={startAt}
            initialValue={initialValue}
            hasDate={hasDate}
            error={getTimeError(`breaks.${index}.startAt`)}
            onChange={changeStart}
          />
        </View>
        <View style={!hasDate && styles.column}>
          <InstantField
            label={t('timesheets.editor.break.end')}
            fullLabel={t('timesheets.editor.break.endOf', {number})}
            instant={endAt}
            initialValue={initialValue}
            hasDate={hasDate}
            hint={getEndHint()}
            error={getTimeError(`breaks.${index}.endAt`)}
            onChange={instant => changeTimes({endAt: instant})}
          />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fields: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

export default BreakCard;
