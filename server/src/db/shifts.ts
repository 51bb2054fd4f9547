import type {Selectable} from 'kysely';
import type {Break} from '../schemas/shift.js';
import type {Database} from './database.js';
import type {Shifts} from './generatedTypes.js';

export type ShiftRow = Selectable<Shifts>;

export async function attachBreaks(
  db: Database,
  shifts: ShiftRow[],
): Promise<(ShiftRow & {breaks: Break[]})[]> {
  const shiftIds = shifts.map(shift => shift.id);
  const breaks = await db
    .selectFrom('breaks')
    .selectAll()
    .where(eb => eb('shiftId', '=', eb.fn.any(eb.val(shiftIds))))
    .orderBy('startAt')
    .execute();
  const breaksByShiftId = new Map<string, Break[]>(
    shiftIds.map(id => [id, []]),
  );
  for (const shiftBreak of breaks) {
    breaksByShiftId.get(shiftBreak.shiftId)?.push(shiftBreak);
  }
  return shifts.map(shift => ({
    ...shift,
    breaks: breaksByShiftId.get(shift.id) ?? [],
  }));
}
