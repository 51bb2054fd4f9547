import {stringify} from 'csv-stringify/sync';
import {DateTime} from 'luxon';
import type {Context} from '../../context.js';
import type {DateRange} from '../../domain/time.js';
import {sumShifts} from '../../domain/workedTime.js';
import type {ExportLanguage, ShiftRecord} from '../../schemas/timesheet.js';
import {createReadScope, listShifts} from '../shifts/shiftRecords.js';
import type {MemberActor} from '../shopScope.js';
import {EXPORT_LABELS, type ExportColumn} from './timesheetLabels.js';
import {groupShiftsByMember} from './timesheets.js';

/** Spreadsheets also split unquoted text at these characters. */
const SPREADSHEET_SEPARATOR = /[;\t\r\n]/;

function formatHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}

function formatLocalTime(instant: Date, zone: string): string {
  return DateTime.fromJSDate(instant, {zone}).toFormat('yyyy-MM-dd HH:mm');
}

/**
 * Builds one technician's rows. Her totals are extra columns of her last row:
 * a separate total row would be counted twice in the sum of a column.
 */
function buildRows(
  shifts: ShiftRecord[],
  timeZone: string,
  language: ExportLanguage,
): Record<ExportColumn, string | number | null>[] {
  const {yes, no} = EXPORT_LABELS[language];
  const totalMin = sumShifts(shifts).workedMin;
  return shifts.map((shift, index) => {
    const isLastRow = index === shifts.length - 1;
    return {
      technician: shift.displayName,
      date: shift.date,
      clockIn: formatLocalTime(shift.clockInAt, timeZone),
      clockOut: shift.clockOutAt && formatLocalTime(shift.clockOutAt, timeZone),
      workedMin: shift.workedMin,
      workedHours: formatHours(shift.workedMin),
      breakMin: shift.breakMin,
      shortBreakMin: shift.shortBreakMin,
      turnCount: shift.turnCount,
      isCorrected: shift.corrections.length > 0 ? yes : no,
      totalMin: isLastRow ? totalMin : null,
      totalHours: isLastRow ? formatHours(totalMin) : null,
    };
  });
}

export async function exportTimesheet(
  context: Context,
  actor: MemberActor,
  range: DateRange,
  language: ExportLanguage,
): Promise<string> {
  const shifts = await listShifts(createReadScope(context), actor, {range});
  const members = await groupShiftsByMember(context.db, actor.shopId, shifts);
  const rows = members.flatMap(member =>
    buildRows(member.shifts, actor.timeZone, language),
  );
  return stringify(rows, {
    columns: EXPORT_LABELS[language].columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: SPREADSHEET_SEPARATOR,
  });
}
