import {nanoid} from '@reduxjs/toolkit';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {ActionButton, Notice, Section} from '../../../components/ui';
import type {ShiftFormState} from '../useShiftForm';
import BreakCard from './BreakCard';

interface Props {
  form: ShiftFormState;
  shiftDate: string;
}

const BreakFields = ({form, shiftDate}: Props) => {
  const {t} = useTranslation();
  const {draft, edits, setEdits, getTimeError, lastPreview} = form;

  // The last valid preview can predate an error, which must stay visible.
  const visibleBreaks = draft.breaks
    .map((shiftBreak, index) => ({shiftBreak, index}))
    .filter(
      ({shiftBreak, index}) =>
        !lastPreview?.droppedBreakIds.includes(shiftBreak.key) ||
        getTimeError(`breaks.${index}.startAt`) ||
        getTimeError(`breaks.${index}.endAt`),
    );
  const droppedCount = draft.breaks.length - visibleBreaks.length;

  return (
    <Section title={t('timesheets.editor.breaks')}>
      {visibleBreaks.map(({shiftBreak, index}, visibleIndex) => (
        <BreakCard
          key={shiftBreak.key}
          form={form}
          shiftBreak={shiftBreak}
          index={index}
          number={visibleIndex + 1}
          shiftDate={shiftDate}
        />
      ))}
      {droppedCount > 0 && (
        <Notice
          tone="info"
          icon={Info}
          message={t('timesheets.editor.break.dropped', {count: droppedCount})}
        />
      )}
      <ActionButton
        variant="secondary"
        size="small"
        icon={Plus}
        label={t('timesheets.editor.break.add')}
        onPress={() =>
          setEdits({
            ...edits,
            addedBreakKeys: [...edits.addedBreakKeys, nanoid()],
          })
        }
      />
    </Section>
  );
};

export default BreakFields;
