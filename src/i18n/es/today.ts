import type en from '../en/today';

export default {
  chooseDate: 'Elige un día',
  yesterday: 'Ayer',
  daysAgo: 'Hace {{days}} días',
  day: 'Día',
  worked: 'Trabajado',
  breaks: 'Descansos',
  turns: 'Turnos',
  stillClockedIn: 'Jornada en curso',
  byService: 'Por servicio',
  serviceTotal: '{{serviceName}} × {{turnCount}}',
  noTurns: 'No hay turnos este día',
  shiftsAndBreaks: 'Jornadas y descansos',
  thisWeek: 'Esta semana',
  weekTotal: 'Total de la semana',
  dateRange: '{{from}} – {{to}}',
  attention: {
    open_from_earlier_date:
      'Esta jornada sigue abierta. Si olvidaste marcar salida, gerencia puede corregirla.',
    longer_than_16_hours:
      'Esta jornada dura más de 16 horas. Si es un error, gerencia puede corregirla.',
  },
  empty: {
    title: 'No hay jornadas este día',
    currentDay: 'Marca entrada y aquí verás tus horas y turnos.',
    earlierDay: 'Si trabajaste, gerencia puede agregar la jornada.',
    openShift: 'Tu jornada abierta cuenta en el día en que empezó: {{day}}.',
    showDay: 'Ver {{day}}',
  },
  correction: {
    correctedBy: 'Corregida por {{name}}',
    addedBy: 'Jornada agregada por {{name}}',
    reason: '“{{reason}}”',
    change: '{{label}}: antes {{before}}, ahora {{after}}',
    clockIn: 'Entrada',
    clockOut: 'Salida',
    break: 'Descanso',
    worked: 'Trabajado',
    none: 'Sin registro',
  },
} satisfies typeof en;
