import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ShiftRecord} from '../../../api/generatedApi';
import {ActionButton, Card} from '../../../components/ui';
import {spacing} from '../../../theme';
import type {ShiftFormState} from '../useShiftForm';
import InstantField from './InstantField';

const INITIAL_CLOCK_IN_TIME = '09:00';
const INITIAL_CLOCK_OUT_TIME = '17:00';

interface Props {
  form: ShiftFormState;
  shift?: ShiftRecord;
  shiftDate: string;
}

const ClockFields = ({form, shift, shiftDate}: Props) => {
  const {t} = useTranslation();
  const {draft, edits, setEdits, getTimeError} = form;
  const isClosingShift = shift?.clockOutAt === null && !!edits.clockOutAt;

  return (
    <Card style={styles.card}>
      <InstantField
        label={t('timesheets.editor.clockIn')}
        instant={draft.clockInAt}
        initialValue={{date: shiftDate, time: INITIAL_CLOCK_IN_TIME}}
        error={getTimeError('clockInAt')}
        onChange={clockInAt => setEdits({...edits, clockInAt})}
      />
      <InstantField
        label={t('timesheets.editor.clockOut')}
        instant={draft.clockOutAt}
        initialValue={{date: shiftDate, time: INITIAL_CLOCK_OUT_TIME}}
        hint={
          draft.clockOutAt === null
            ? t('timesheets.editor.openShiftHint')
            : undefined
        }
        error={getTimeError('clockOutAt')}
        onChange={clockOutAt => setEdits({...edits, clockOutAt})}
      />
      {isClosingShift && (
        <ActionButton
          variant="text"
          size="small"
          label={t('timesheets.editor.keepOpen')}
          onPress={() => setEdits({...edits, clockOutAt: null})}
          style={styles.keepOpen}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  keepOpen: {marginVertical: -spacing.sm},
});

export default ClockFields;
