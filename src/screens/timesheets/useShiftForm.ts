import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isApiFailure} from '../../api/errors';
import {
  type ShiftRecord,
  useAddShiftMutation,
  useCorrectShiftMutation,
  usePreviewShiftQuery,
} from '../../api/generatedApi';
import {useShowToast} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {
  applyEdits,
  getRequestTimes,
  listUnsetPaths,
  NO_EDITS,
  type ShiftEdits,
  UNSET,
} from './shiftEdits';

interface Values {
  edits: ShiftEdits;
  reason: string;
}

export interface ShiftFormOptions {
  membershipId: string;
  /** The latest revision of the shift; undefined for a missed shift. */
  shift?: ShiftRecord;
  refetchShift?: () => unknown;
}

function listInvalidTimePaths(error: unknown): string[] {
  const fields = (isApiFailure(error) && error.fields) || {};
  return Object.keys(fields).filter(path => path.endsWith('At'));
}

/** Holds the edits of one shift. The server validates them and computes their minutes after each edit. */
export function useShiftForm({
  membershipId,
  shift,
  refetchShift,
}: ShiftFormOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [addShift, addition] = useAddShiftMutation();
  const [correctShift, correction] = useCorrectShiftMutation();
  const saveResult = shift ? correction : addition;
  const [editedRevision, setEditedRevision] = useState<string>();

  const form = useForm<Values>({defaultValues: {edits: NO_EDITS, reason: ''}});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'edits',
    rules: {
      validate: edits => listUnsetPaths(applyEdits(shift, edits)).length === 0,
    },
  });
  const draft = applyEdits(shift, field.value);
  const unsetPaths = listUnsetPaths(draft);
  const times = getRequestTimes(draft);
  const previewQuery = useLiveQuery(
    usePreviewShiftQuery(
      unsetPaths.length > 0
        ? skipToken
        : {previewShiftRequest: {...times, membershipId, shiftId: shift?.id}},
    ),
  );

  function sendAddition(reason: string) {
    const addShiftRequest = {
      membershipId,
      reason,
      clockInAt: times.clockInAt,
      clockOutAt: times.clockOutAt ?? UNSET,
      breaks: times.breaks.map(({startAt, endAt}) => ({
        startAt,
        endAt: endAt ?? UNSET,
      })),
    };
    return addShift({addShiftRequest}).unwrap();
  }

  async function sendCorrection({id, revision}: ShiftRecord, reason: string) {
    const correctShiftRequest = {...times, revision, reason};
    try {
      return await correctShift({id, correctShiftRequest}).unwrap();
    } catch (error) {
      if (getErrorCode(error) === 'SHIFT_CHANGED') {
        await refetchShift?.();
      }
      throw error;
    }
  }

  const {formError, ...submission} = useFormSubmit(form, {
    send: ({reason}) =>
      shift ? sendCorrection(shift, reason) : sendAddition(reason),
    messageByErrorCode: {
      FINISH_TURN_FIRST: t('timesheets.editor.hasActiveTurn'),
    },
    onSuccess({revision}) {
      const outcome = revision === shift?.revision ? 'unchanged' : 'corrected';
      showToast({
        kind: 'success',
        text: t(`timesheets.editor.saved.${shift ? outcome : 'added'}`),
      });
      navigation.goBack();
    },
  });

  const isSaveErrorInField = listInvalidTimePaths(saveResult.error).length > 0;
  const timeError = isSaveErrorInField ? saveResult.error : previewQuery.error;
  const invalidPaths = listInvalidTimePaths(timeError);

  function getPreviewStatus() {
    if (unsetPaths.length > 0) {
      return 'incomplete';
    }
    if (invalidPaths.length > 0) {
      return 'invalid';
    }
    return previewQuery.error ? 'unavailable' : 'valid';
  }

  /** A refusal's own message takes precedence over the notice of a concurrent change. */
  function getFormError() {
    const saveErrorCode = saveResult.error && getErrorCode(saveResult.error);
    if (saveErrorCode && saveErrorCode !== 'SHIFT_CHANGED') {
      return isSaveErrorInField ? undefined : formError;
    }
    const hasChanged = editedRevision && editedRevision !== shift?.revision;
    return saveErrorCode || hasChanged
      ? t('timesheets.editor.changed')
      : undefined;
  }

  const previewStatus = getPreviewStatus();
  return {
    ...submission,
    control: form.control,
    edits: field.value,
    hasEdits: fieldState.isDirty,
    draft,
    formError: getFormError(),
    previewStatus,
    /** Undefined until the preview of the current edits arrives. */
    preview: previewQuery.currentData,
    /** The last valid preview, so the list of breaks is stable during an edit. */
    lastPreview:
      previewStatus === 'unavailable' ? undefined : previewQuery.data,

    setEdits(edits: ShiftEdits) {
      saveResult.reset();
      setEditedRevision(shift?.revision);
      field.onChange(edits);
    },

    getTimeError(path: string): string | undefined {
      if (fieldState.invalid && unsetPaths.includes(path)) {
        return t('timesheets.editor.timeRequired');
      }
      return invalidPaths.includes(path)
        ? getErrorMessage(timeError)
        : undefined;
    },
  } as const;
}

export type ShiftFormState = ReturnType<typeof useShiftForm>;
