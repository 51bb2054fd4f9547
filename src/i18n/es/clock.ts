import type en from '../en/clock';

export default {
  location: {
    denied: {
      title: 'Se necesita tu ubicación',
      message:
        'Permite la ubicación para Turnbloom en Ajustes. Solo se lee una vez cuando tocas el botón; nunca se rastrea.',
    },
    servicesOff: {
      title: 'La ubicación está desactivada',
      message:
        'Activa los servicios de ubicación de este teléfono e inténtalo de nuevo.',
    },
    approximate: {
      title: 'Se necesita la ubicación precisa',
      message:
        'Tu teléfono solo comparte una zona aproximada. Activa la ubicación precisa para Turnbloom en Ajustes.',
    },
    noFix: {
      title: 'No se encontró tu ubicación',
      message: 'Activa el Wi-Fi o acércate a una ventana e inténtalo de nuevo.',
    },
    stale: {
      title: 'Tu ubicación no está al día',
      message:
        'Tu teléfono dio una ubicación anterior. Espera unos segundos e inténtalo de nuevo.',
    },
    mocked: {
      title: 'Esta ubicación es simulada',
      message: 'Desactiva la app que cambia tu ubicación e inténtalo de nuevo.',
    },
  },
  notClockedIn: 'Sin marcar entrada',
  clockIn: 'Marcar entrada',
  clockInHint:
    'Toca al llegar a {{shop}}. Tu ubicación se comprueba una vez y nunca se rastrea.',
  locating: 'Buscando tu ubicación…',
  clockingIn: 'Marcando entrada…',
  clockedIn: 'Marcaste tu entrada',
  clockInFailed: 'No se pudo marcar tu entrada',
  offlineMessage:
    'Para marcar entrada necesitas internet. Revisa el Wi-Fi o los datos móviles e inténtalo de nuevo.',
  workedEarlier: 'Hoy trabajaste {{duration}}',
  outOfZone: {
    title: 'Estás a unos {{distance}} del salón',
    message:
      'Puedes marcar entrada a {{radiusM}} m o menos de {{shop}}. Inténtalo al llegar.',
    shop: 'Salón',
    you: 'Tú',
  },
  lowAccuracy: {
    title: 'Tu ubicación es poco precisa',
    message:
      'Activa el Wi-Fi o acércate a una ventana e inténtalo de nuevo. Tu gerente también puede marcar tu entrada.',
  },
  clockedInAt: 'Entrada: {{time}}',
  workedToday: 'de trabajo hoy',
  workedThisShift: 'de trabajo en esta jornada',
  sinceClockIn: 'desde tu entrada, con descansos',
  workedDuration: '{{duration}} de trabajo',
  autoBreak: {
    upcoming: 'Descanso automático en {{duration}}',
    afterTurn: 'Tu descanso empieza tras este turno',
    afterColleague: 'Tu descanso espera a que alguien vuelva',
    due: 'Ya toca tu descanso automático',
  },
  startBreak: 'Iniciar descanso',
  endBreak: 'Terminar descanso',
  breakStarted: 'Disfruta tu descanso',
  breakEnded: 'Volviste a la rotación',
  startedAutomatically: 'Inicio automático',
  startedAt: 'Inicio: {{time}}',
  breakLeft: 'de descanso restante',
  breakOver: 'Tu descanso terminó',
  backAt: 'Regreso: {{time}}',
  thisShift: 'Esta jornada',
  showAll: 'Ver todo ({{total}})',
  showLatest: 'Ver menos',
  eventsUnavailable: 'No se pudieron cargar tus turnos y descansos.',
  events: {
    clockedIn: 'Entrada',
    clockedOut: 'Salida',
    distance: 'A {{meters}} m del salón',
    atShop: 'En el salón',
    byManager: 'Marcada por gerencia',
    break: 'Descanso',
    automatic: 'Automático',
    inProgress: 'En curso',
    notStarted: 'Sin empezar',
  },
  earlierShift: {
    message:
      'Esa jornada sigue abierta. Si olvidaste marcar salida, pide a tu gerente que la cierre a la hora en que te fuiste.',
    managerMessage:
      'Esa jornada sigue abierta. Si olvidaste marcar salida, ciérrala a la hora en que te fuiste.',
    correct: 'Corregir esta jornada',
  },
  clockOut: 'Marcar salida',
  clockedOut: 'Marcaste tu salida',
  clockOutSheet: {
    title: '¿Marcar salida ahora?',
    message: 'Saldrás de la rotación hasta que vuelvas a marcar entrada.',
    dayTotal: '{{duration}} en total hoy',
    earlierShift:
      'Esta jornada empezó un día anterior. Si te fuiste antes, gerencia tendrá que corregirla.',
    dismiss: 'Seguir trabajando',
  },
  blocked: {
    clockOut:
      'Tienes un cliente. Podrás marcar salida en cuanto termines este turno.',
    startBreak:
      'Tienes un cliente. Podrás descansar en cuanto termines este turno.',
    openTurn: 'Abrir mi turno',
  },
  breakLength: 'Dura {{duration}}',
} satisfies typeof en;
