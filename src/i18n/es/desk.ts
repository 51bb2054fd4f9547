import type en from '../en/desk';

export default {
  waitlist: {
    title: 'En espera',
    add: 'Agregar',
    empty: 'No hay nadie esperando.',
    customer: 'Cliente',
    waited: 'lleva {{duration}}',
    justArrived: 'acaba de llegar',
    wants: 'pide a {{name}}',
    goesTo: 'a {{name}}',
    nextFor: '{{name}} está libre',
    estimate: '~{{duration}}',
    anyMinute: 'Ya casi',
    requestedIsOff: '{{name}} no ha marcado entrada.',
    nobodySuitable: 'Nadie en el salón hace este servicio.',
    assign: 'Asignar',
    assignLabel: 'Asignar {{customer}} a {{name}}',
    count_one: '{{count}} cliente en espera',
    count_other: '{{count}} clientes en espera',
    askedForYou_one: '{{count}} te pidió a ti',
    askedForYou_other: '{{count}} te pidieron a ti',
    addTitle: 'Agregar cliente en espera',
    editTitle: 'Cliente en espera',
    since: 'Desde: {{time}}',
    requested: 'Espera a',
    anyone: 'Cualquiera',
    chooseRequested: 'Elige a quién pidió el cliente.',
    saved: 'Cambios guardados',
    chooseTechnician: 'Elegir manicurista',
    notRequested:
      'Este cliente pidió a {{name}}. Con otra persona cuenta como cliente sin cita.',
    remove: 'Quitar de la lista de espera',
    removeTitle: '¿Quitar a {{customer}} de la lista de espera?',
    removeUnnamedTitle: '¿Quitar a este cliente de la lista de espera?',
    removeMessage:
      'No se asigna ningún turno de {{service}} y los demás avanzan.',
    removeConfirm: 'Quitar',
    keep: 'Dejar en la lista',
    removed: 'Se quitó de la lista de espera',
    assignNow: 'Asignar ahora',
  },
  sheet: {
    title: 'Hoja de turnos',
    now: 'ahora',
    adjusted: 'Ajuste',
    lateStart: 'Llegó tarde',
    noTurns: 'Aún sin turnos',
    emptyTitle: 'Hoja en blanco',
    emptyMessage:
      'Cada persona que marca entrada tiene aquí una fila, y cada turno una casilla.',
  },
  history: {
    title: 'Historial',
    open: 'Ver historial',
    emptyTitle: 'Aún no hay nada hoy',
    emptyMessage: 'Cada entrada, turno y corrección aparece aquí al momento.',
    permanent:
      'Todo el salón lo ve. Los registros nunca se cambian ni se borran.',
    showEarlier: 'Ver anteriores',
    shift: {
      opened: {
        own: '{{name}} marcó entrada.',
        other: '{{actor}} marcó la entrada de {{name}}.',
      },
      closed: {
        own: '{{name}} marcó salida.',
        other: '{{actor}} marcó la salida de {{name}}.',
      },
    },
    break: {
      started: {
        own: '{{name}} empezó un descanso.',
        other: '{{actor}} inició el descanso de {{name}}.',
        automatic: 'Empezó el descanso automático de {{name}}.',
      },
      ended: {
        own: '{{name}} volvió de su descanso.',
        other: '{{actor}} terminó el descanso de {{name}}.',
        automatic: 'Terminó el descanso de {{name}}.',
      },
    },
    skills: {
      updated: '{{actor}} cambió los servicios que hace {{name}}.',
    },
    rules: {
      updated: '{{actor}} cambió las reglas de turnos o descansos del salón.',
    },
    turn: {
      assigned: '{{actor}} asignó {{service}} a {{name}}.',
      started: {
        own: '{{name}} empezó {{service}}.',
        other: '{{actor}} marcó que {{name}} empezó {{service}}.',
      },
      finished: {
        own: '{{name}} terminó {{service}}.',
        other: '{{actor}} marcó que {{name}} terminó {{service}}.',
      },
      cancelled: '{{actor}} canceló el turno de {{service}} de {{name}}.',
      reopened: '{{actor}} reabrió el turno de {{service}} de {{name}}.',
      reassigned: '{{actor}} pasó {{service}} de {{previousName}} a {{name}}.',
      service_changed:
        '{{actor}} cambió el turno de {{name}} de {{previousService}} a {{service}}.',
    },
    credit: {
      added: '{{actor}} sumó {{turns}} al conteo de {{name}}.',
      subtracted: '{{actor}} restó {{turns}} del conteo de {{name}}.',
      late_arrival:
        '{{name}} llegó más tarde y empezó a la par de los demás, con {{turns}}.',
    },
    rotation: {
      moved:
        '{{actor}} movió a {{name}} de la posición {{fromPosition}} a la {{toPosition}}.',
    },
    waitlist: {
      added:
        '{{actor}} agregó un cliente a la lista de espera para {{service}}.',
      updated:
        '{{actor}} cambió los datos de un cliente que espera {{service}}.',
      removed: '{{actor}} quitó a un cliente que esperaba {{service}}.',
    },
    note: {
      proposed: 'La rotación proponía a {{name}}.',
      counts: 'Cuenta como {{turns}}.',
      notCounted: 'No cuenta como turno.',
      reopened: 'Vuelve a estar en curso y no se cuenta hasta que termine.',
      alreadyFinished: 'Ya estaba terminado.',
      recounted: 'Ahora cuenta como {{turns}} en vez de {{previousTurns}}.',
      reason: 'Motivo: {{reason}}',
      requested: 'El cliente pidió a {{name}}.',
    },
    rule: {
      requestCountsAsTurn: {
        on: 'Ahora los clientes que piden a alguien cuentan como turno.',
        off: 'Los clientes que piden a alguien ya no cuentan como turno.',
      },
      appointmentCountsAsTurn: {
        on: 'Ahora las citas cuentan como turno.',
        off: 'Las citas ya no cuentan como turno.',
      },
      start_at_zero: 'Quien llega más tarde ahora empieza en cero.',
      start_at_minimum:
        'Quien llega más tarde ahora empieza a la par de los demás.',
      breakAfter:
        'El descanso automático ahora empieza tras {{duration}} de trabajo.',
      breakLength: 'Un descanso ahora dura {{duration}}.',
      breakLimit_one:
        'Como máximo {{count}} persona está en descanso automático a la vez.',
      breakLimit_other:
        'Como máximo {{count}} personas están en descanso automático a la vez.',
      noBreakLimit:
        'No hay límite de personas en descanso automático a la vez.',
    },
  },
  staff: {
    openTurn: 'Abrir turno',
    startBreak: 'Dar descanso',
    endBreak: 'Terminar descanso',
    clockIn: 'Marcar entrada',
    clockOut: 'Marcar salida',
    closeShift: 'Cerrar jornada',
    earlierShift:
      'Esta jornada sigue abierta desde otro día. Ciérrala a la hora en que {{name}} se fue.',
    breakStarted: '{{name}} está en descanso',
    breakEnded: '{{name}} volvió',
    clockedIn: 'Entrada de {{name}} marcada',
    clockedOut: 'Salida de {{name}} marcada',
    clockOutTitle: '¿Marcar la salida de {{name}}?',
    clockOutMessage:
      'La jornada termina ahora y {{name}} sale de la rotación. Los turnos de hoy quedan en la hoja de turnos.',
    hasActiveTurn:
      '{{name}} tiene un cliente. Primero termina o cancela ese turno.',
    isClockedOut: '{{name}} ya marcó salida.',
  },
  clockIn: {
    title: 'Marcar una entrada',
    label: 'Marcar la entrada de {{name}}',
    action: 'Marcar',
    notJoined: 'Aún no se ha unido',
    withLocation:
      'Para quien no tenga su teléfono. Tu ubicación confirma que estás en el salón.',
    withoutLocation:
      'Para quien no tenga su teléfono. Ya marcaste entrada, así que no hace falta la ubicación.',
    emptyTitle: 'No falta nadie',
    emptyMessage:
      '¿Falta alguien? Agrega a esa persona a tu personal. No necesita teléfono ni correo.',
    openStaff: 'Ir a Personal',
  },
  correct: {
    title: 'Corregir este turno',
    finishedAt: 'Terminado: {{time}}',
    reassign: {
      action: 'Reasignar',
      title: 'Reasignar {{service}} de {{name}}',
      confirm: 'Pasar a {{name}}',
      done: 'Se pasó a {{name}}',
      counts:
        '{{previousName}} tendrá {{previousTurns}} y {{name}}, {{turns}}.',
      noShift: '{{name}} no ha trabajado hoy.',
    },
    service: {
      action: 'Cambiar servicio',
      hint: 'El turno contará lo que cuente el nuevo servicio.',
      done: 'Se cambió a {{service}}',
    },
    undo: {
      action: 'Reabrir turno',
      title: '¿Reabrir el turno de {{service}} de {{name}}?',
      message: '{{name}} vuelve a atenderlo, y no se cuenta hasta que termine.',
      breakMessage:
        '{{name}} vuelve a atenderlo, y no se cuenta hasta que termine. El descanso automático se quita y espera al final real.',
      done: '{{service}} vuelve a estar en curso',
      busy: 'No mientras {{name}} tenga otro cliente.',
      on_break: 'Primero termina el descanso de {{name}}.',
      off: '{{name}} marcó salida después de este turno.',
    },
  },
  picker: {
    nobodyWorked: 'Nadie más ha trabajado hoy.',
    nobodyFree: 'Nadie más está libre ahora.',
  },
  adjust: {
    title: 'Ajustar conteo',
    now: 'Ahora',
    after: 'Después',
    amount: 'Cambio en turnos',
    later: 'Con un conteo más alto se espera más al siguiente cliente.',
    sooner: 'Con un conteo más bajo el siguiente cliente llega antes.',
    reason: 'Motivo',
    reasonHint: 'Todo el salón puede leerlo en el historial.',
    quickReasons: 'Motivos comunes',
    reasons: {
      late: 'Llegó tarde',
      passed: 'Dejó pasar a un cliente',
      redo: 'Retoque gratis',
      mistake: 'Error al contar',
    },
    add: 'Sumar {{turns}}',
    subtract: 'Restar {{turns}}',
    done: 'El conteo de {{name}} cambió en {{amount}}',
  },
  rules: {
    title: 'Reglas de turnos',
    saved: 'Reglas de turnos guardadas',
    counting: 'Qué cuenta como turno',
    countingHint:
      'Los clientes sin cita siempre cuentan. Un cambio se aplica a los turnos asignados desde ahora.',
    requestCountsAsTurn: {
      title: 'Las peticiones cuentan',
      on: 'Si un cliente pide a alguien, esa persona usa su turno.',
      off: 'Si un cliente pide a alguien, es extra y no gasta turno.',
    },
    appointmentCountsAsTurn: {
      title: 'Las citas cuentan',
      on: 'Una cita usa un turno, igual que un cliente sin cita.',
      off: 'Una cita es extra y no gasta turno.',
    },
    late: 'Quien llega más tarde',
    start_at_zero: {
      title: 'Empieza en cero',
      detail: 'Recibe a los siguientes clientes hasta alcanzar a los demás.',
    },
    start_at_minimum: {
      title: 'Empieza a la par de los demás',
      detail:
        'Empieza con el conteo más bajo del momento, sin recuperar turnos.',
    },
    breaks: 'Descansos automáticos',
    breakLimit: {
      title: 'Descansar por tandas',
      on: 'Sale primero quien lleva más tiempo trabajando y los demás esperan.',
      off: 'Quienes entran a la vez descansan a la vez.',
      label: 'Máximo en descanso automático a la vez',
    },
    people_one: '{{count}} persona',
    people_other: '{{count}} personas',
    weights: 'Cuánto cuenta cada servicio',
    editWeights: 'Cambiar en Servicios',
    skills: 'Quién hace cada servicio',
    editSkills: 'Cambiar en Personal',
    skillsHint:
      'Quien no hace un servicio conserva su posición cuando se le salta.',
  },
} satisfies typeof en;
