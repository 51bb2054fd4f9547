import type {ExportLanguage} from '../../schemas/timesheet.js';

/** The key order is the column order. */
const ENGLISH_COLUMNS = {
  technician: 'Technician',
  date: 'Date',
  clockIn: 'Clock in',
  clockOut: 'Clock out',
  workedMin: 'Worked minutes',
  workedHours: 'Worked hours',
  breakMin: 'Break minutes',
  shortBreakMin: 'Minutes in breaks of 20 minutes or less',
  turnCount: 'Turns',
  isCorrected: 'Corrected',
  totalMin: 'Technician total minutes',
  totalHours: 'Technician total hours',
};

export type ExportColumn = keyof typeof ENGLISH_COLUMNS;

interface ExportLabels {
  columns: Record<ExportColumn, string>;
  yes: string;
  no: string;
}

export const EXPORT_LABELS: Record<ExportLanguage, ExportLabels> = {
  en: {columns: ENGLISH_COLUMNS, yes: 'Yes', no: 'No'},
  vi: {
    columns: {
      technician: 'Thợ',
      date: 'Ngày',
      clockIn: 'Vào ca',
      clockOut: 'Ra ca',
      workedMin: 'Số phút làm',
      workedHours: 'Số giờ làm',
      breakMin: 'Số phút nghỉ',
      shortBreakMin: 'Số phút nghỉ ngắn (tối đa 20 phút mỗi lần)',
      turnCount: 'Số tua',
      isCorrected: 'Đã sửa',
      totalMin: 'Tổng số phút của thợ',
      totalHours: 'Tổng số giờ của thợ',
    },
    yes: 'Có',
    no: 'Không',
  },
  es: {
    columns: {
      technician: 'Manicurista',
      date: 'Fecha',
      clockIn: 'Entrada',
      clockOut: 'Salida',
      workedMin: 'Minutos trabajados',
      workedHours: 'Horas trabajadas',
      breakMin: 'Minutos de descanso',
      shortBreakMin: 'Minutos en descansos de 20 minutos o menos',
      turnCount: 'Turnos',
      isCorrected: 'Corregido',
      totalMin: 'Total de minutos por persona',
      totalHours: 'Total de horas por persona',
    },
    yes: 'Sí',
    no: 'No',
  },
};
