import type {
  BreakKind,
  PreviewShiftRequest,
  ShiftRecord,
} from '../../api/generatedApi';

/** The value of a required time that has not been picked. Null means that the interval is open. */
export const UNSET = '';

export interface BreakTimes {
  startAt: string;
  endAt: string | null;
}

export interface DraftBreak extends BreakTimes {
  key: string;
  /** Undefined for an added break. */
  id?: string;
  kind?: BreakKind;
}

export interface ShiftDraft {
  clockInAt: string;
  clockOutAt: string | null;
  breaks: DraftBreak[];
}

/**
 * Holds only what the manager changed. An untouched time is therefore sent as
 * it was received, and the edits also apply to a newer revision of the shift.
 */
export interface ShiftEdits {
  clockInAt: string | null;
  clockOutAt: string | null;
  addedBreakKeys: string[];
  removedBreakKeys: string[];
  breakTimesByKey: Record<string, Partial<BreakTimes>>;
}

export const NO_EDITS: ShiftEdits = {
  clockInAt: null,
  clockOutAt: null,
  addedBreakKeys: [],
  removedBreakKeys: [],
  breakTimesByKey: {},
};

/** `shift` is undefined for a missed shift. */
export function applyEdits(
  shift: ShiftRecord | undefined,
  edits: ShiftEdits,
): ShiftDraft {
  const breaks: DraftBreak[] = [
    ...(shift?.breaks ?? []).map(({id, kind, startAt, endAt}) => ({
      key: id,
      id,
      kind,
      startAt,
      endAt,
    })),
    ...edits.addedBreakKeys.map(key => ({key, startAt: UNSET, endAt: UNSET})),
  ];
  return {
    clockInAt: edits.clockInAt ?? shift?.clockInAt ?? UNSET,
    clockOutAt: edits.clockOutAt ?? (shift ? shift.clockOutAt : UNSET),
    breaks: breaks
      .filter(({key}) => !edits.removedBreakKeys.includes(key))
      .map(shiftBreak => ({
        ...shiftBreak,
        ...edits.breakTimesByKey[shiftBreak.key],
      })),
  };
}

export function editBreak(
  edits: ShiftEdits,
  key: string,
  times: Partial<BreakTimes>,
): ShiftEdits {
  const {breakTimesByKey} = edits;
  return {
    ...edits,
    breakTimesByKey: {
      ...breakTimesByKey,
      [key]: {...breakTimesByKey[key], ...times},
    },
  };
}

/** Returns the paths of the times that are still to be picked, named as in the server's errors. */
export function listUnsetPaths({breaks, ...clockTimes}: ShiftDraft): string[] {
  return [
    ...Object.entries(clockTimes),
    ...breaks.flatMap(({startAt, endAt}, index) =>
      Object.entries({
        [`breaks.${index}.startAt`]: startAt,
        [`breaks.${index}.endAt`]: endAt,
      }),
    ),
  ].flatMap(([path, time]) => (time === UNSET ? path : []));
}

export function getRequestTimes({
  breaks,
  ...clockTimes
}: ShiftDraft): Pick<PreviewShiftRequest, keyof ShiftDraft> {
  return {
    ...clockTimes,
    breaks: breaks.map(({id, startAt, endAt}) => ({id, startAt, endAt})),
  };
}
