import type en from '../en/timesheets';

export default {
  title: 'Registro de horas',
  period: {
    label: 'Periodo',
    thisWeek: 'Esta semana',
    lastWeek: 'Semana pasada',
    custom: 'Fechas',
  },
  range: {
    from: 'Desde',
    to: 'Hasta',
    reversed: 'El último día es anterior al primero. Cambia una de las fechas.',
    tooLong: 'Son {{dayCount}} días. Elige {{maxDayCount}} días o menos.',
  },
  workedInRange: 'Horas trabajadas · {{range}}',
  breakTotal: 'Descansos {{duration}}',
  attention: {
    title: 'Por revisar',
    open_from_earlier_date: 'No marcó salida',
    longer_than_16_hours: 'Más de 16 horas',
  },
  staff: {
    title: 'Personal',
    eyebrow: 'Registro de horas',
    inactive: 'Sin acceso',
    noHours: 'Sin horas',
  },
  empty: {
    title: 'No hay jornadas en estos días',
    staffMessage:
      'Si trabajó algún día sin marcar entrada, agrega la jornada abajo.',
    shopMessage:
      'No hay horas en estos días. Para agregar una jornada, toca un nombre.',
  },
  export: {
    action: 'Exportar CSV',
    fileName: 'registro-de-horas_{{from}}_{{to}}.csv',
    failed: 'No se pudo compartir el archivo. Inténtalo de nuevo.',
  },
  shift: {
    since: 'Desde {{time}}',
    break: {
      manual: 'Descanso',
      auto: 'Descanso automático',
    },
  },
  preview: {
    worked: '{{duration}} de trabajo',
    workedSoFar: '{{duration}} hasta ahora',
    before: 'Total anterior {{duration}}',
    loading: 'Sumando las horas…',
    incomplete: 'Elige cada hora para ver el total.',
    invalid: 'Corrige la hora marcada en rojo para ver el total.',
    unavailable: 'Ahora no se puede mostrar el total.',
  },
  editor: {
    correctTitle: 'Corregir jornada',
    addTitle: 'Agregar una jornada',
    shopTimeZone: 'Las horas son las del salón, no las de este teléfono.',
    clockIn: 'Entrada',
    clockOut: 'Salida',
    dateOf: '{{field}}: fecha',
    timeOf: '{{field}}: hora',
    setTime: 'Elegir hora',
    timeRequired: 'Elige una hora para continuar.',
    openShiftHint:
      'La jornada sigue abierta. Para cerrarla, elige la hora real de salida.',
    keepOpen: 'Dejar la jornada abierta',
    repeated: {
      question: 'Se atrasó el reloj y esta hora ocurrió dos veces. ¿Cuál fue?',
      first: 'Primera',
      second: 'Segunda',
    },
    breaks: 'Descansos',
    break: {
      title: 'Descanso {{number}}',
      automatic: 'Empezó automáticamente',
      start: 'Inicio',
      end: 'Fin',
      startOf: 'Inicio del descanso {{number}}',
      endOf: 'Fin del descanso {{number}}',
      add: 'Agregar un descanso',
      remove: 'Quitar el descanso {{number}}',
      open: 'Sigue en este descanso.',
      shortened: 'Terminará a la hora de salida.',
      dropped_one:
        'Se quitará {{count}} descanso automático posterior a la salida.',
      dropped_other:
        'Se quitarán {{count}} descansos automáticos posteriores a la salida.',
    },
    reason: 'Motivo',
    reasonPlaceholder: 'Por ejemplo: olvidó marcar salida',
    reasonHint: '{{name}} verá este cambio y tu motivo.',
    saveCorrection: 'Guardar corrección',
    saveAddition: 'Agregar jornada',
    changed:
      'Esta jornada acaba de cambiar. Tus cambios siguen aquí: revisa las horas y guarda.',
    hasActiveTurn:
      'Esta persona tiene un turno en curso. Termínalo o cancélalo primero en Turnos.',
    saved: {
      corrected: 'Jornada corregida',
      added: 'Jornada agregada',
      unchanged: 'No cambió ninguna hora',
    },
  },
} satisfies typeof en;
