import type {ExpressionBuilder} from 'kysely';
import type {
  ShiftCorrection,
  ShiftSnapshot,
} from '../schemas/shiftCorrection.js';
import type {Database} from './database.js';
import type {DB} from './generatedTypes.js';

/** The JSON form of `Value`, in which instants are strings. */
type Serialized<Value> = Value extends Date
  ? string
  : {[Key in keyof Value]: Serialized<Value[Key]>};

export function selectCorrections(eb: ExpressionBuilder<DB, 'shifts'>) {
  return eb
    .selectFrom('shiftCorrections as corrections')
    .innerJoin('memberships as authors', 'authors.id', 'correctedBy')
    .select([
      'corrections.id',
      'corrections.shiftId',
      'authors.displayName as correctedByName',
      'corrections.createdAt',
      'reason',
      'timesBefore as before',
      'timesAfter as after',
    ])
    .whereRef('corrections.shiftId', '=', 'shifts.id')
    .orderBy('sequenceNumber')
    .$castTo<Serialized<ShiftCorrection>>();
}

export function parseInterval<
  Interval extends {startAt: string; endAt: string | null},
>({startAt, endAt, ...otherFields}: Interval) {
  return {
    ...otherFields,
    startAt: new Date(startAt),
    endAt: endAt ? new Date(endAt) : null,
  };
}

function parseSnapshot(snapshot: Serialized<ShiftSnapshot>): ShiftSnapshot {
  return {
    ...snapshot,
    clockInAt: new Date(snapshot.clockInAt),
    clockOutAt: snapshot.clockOutAt ? new Date(snapshot.clockOutAt) : null,
    breaks: snapshot.breaks.map(parseInterval),
  };
}

export function parseCorrection(
  correction: Serialized<ShiftCorrection>,
): ShiftCorrection {
  return {
    ...correction,
    createdAt: new Date(correction.createdAt),
    before: correction.before && parseSnapshot(correction.before),
    after: parseSnapshot(correction.after),
  };
}

/** Stores the snapshot fields only; a shift also carries coordinates and earlier corrections. */
function serializeSnapshot(snapshot: ShiftSnapshot): string {
  const {clockInAt, clockOutAt, breaks, workedMin, breakMin} = snapshot;
  return JSON.stringify({clockInAt, clockOutAt, breaks, workedMin, breakMin});
}

export async function insertCorrection(
  db: Database,
  {
    before,
    after,
    ...values
  }: Omit<ShiftCorrection, 'id' | 'correctedByName'> & {
    shopId: string;
    correctedBy: string;
  },
): Promise<void> {
  await db
    .insertInto('shiftCorrections')
    .values({
      ...values,
      timesBefore: before && serializeSnapshot(before),
      timesAfter: serializeSnapshot(after),
    })
    .execute();
}
