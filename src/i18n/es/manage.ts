import type en from '../en/manage';

export default {
  overview: {
    clockedIn: 'En jornada',
    turnsToday: 'Turnos hoy',
    waiting: 'En espera',
  },
  menu: {
    serviceCount_one: '{{count}} servicio',
    serviceCount_other: '{{count}} servicios',
    noServices: 'Aún no hay',
    staffCount_one: '{{count}} persona',
    staffCount_other: '{{count}} personas',
    inviteCount_one: '{{count}} invitación',
    inviteCount_other: '{{count}} invitaciones',
    requestsCount: 'Las peticiones cuentan',
    requestsAreFree: 'Las peticiones no cuentan',
    timesheetsDetail: 'Horas, correcciones y exportación',
    overdueShifts_one: '{{count}} jornada de otro día sigue abierta',
    overdueShifts_other: '{{count}} jornadas de otro día siguen abiertas',
    shopDetail: 'Zona de {{radiusM}} m · Descanso tras {{duration}}',
  },
  checklist: {
    title: 'Prepárate para abrir',
    progress: '{{doneCount}} de {{stepCount}}',
    done: 'Listo',
    shop: {
      title: 'Configura tu salón',
      detail: 'Nombre y zona de entrada',
    },
    services: {
      title: 'Agrega tus servicios',
      detail: 'Un toque agrega los habituales',
    },
    staff: {
      title: 'Agrega a tu personal',
      detail: 'Con o sin teléfono',
    },
  },
  shop: {
    title: 'Datos del salón',
    displayName: 'Tu nombre',
    displayNameHint: 'Tu personal verá este nombre.',
    name: 'Nombre del salón',
    address: 'Dirección (opcional)',
    create: 'Crear salón',
    save: 'Guardar salón',
    created: 'Se creó {{name}}',
    saved: 'Salón guardado',
  },
  zone: {
    title: 'Zona de entrada',
    noCenter:
      'Solo se puede marcar entrada cerca del salón. Indica dónde está.',
    description: 'Un círculo de {{radiusM}} m alrededor del salón',
    useLocation: 'Usar mi ubicación actual',
    coordinates: 'Coordenadas',
    coordinatesHint:
      '¿No estás en el salón? Mantén presionado su punto en una app de mapas y copia los dos números.',
    readAs:
      'Centro: {{latitude}}° {{latHemisphere}}, {{longitude}}° {{lngHemisphere}}',
    north: 'norte',
    south: 'sur',
    east: 'este',
    west: 'oeste',
    radius: 'Radio',
    poorFix:
      'Esta ubicación puede desviarse {{accuracyM}} m e impedir marcar entrada. Prueba junto a una ventana o pega las coordenadas.',
    unknownAccuracy:
      'Tu teléfono no indica la precisión de esta ubicación. Prueba junto a una ventana o pega las coordenadas.',
    farFromTimeZone:
      'Este punto queda lejos de la zona horaria del salón. Revisa si falta un signo menos o cambia la zona horaria.',
    problem: {
      empty: 'Usa tu ubicación actual o pega las coordenadas del salón.',
      link: 'Eso es un enlace. Copia los dos números, como 37.33548, -121.89303.',
      incomplete:
        'Solo hay un número. Escribe latitud y longitud, como 37.33548, -121.89303.',
      imprecise:
        'Falta precisión. Incluye todos los decimales, como 37.33548, -121.89303.',
      outOfRange:
        'La latitud va primero y llega a 90; la longitud llega a 180. ¿Están al revés?',
      hemisphere: 'Marca cada número con N, S, E o W, sin signos menos.',
      unreadable:
        'No parecen coordenadas. Escribe dos números, como 37.33548, -121.89303.',
    },
  },
  breaks: {
    title: 'Descanso automático',
    after: 'Empieza tras trabajar',
    hours: 'Horas',
    minutes: 'Minutos',
    length: 'Duración (minutos)',
    summary:
      'Tras {{after}} de trabajo, empieza un descanso de {{length}} en cuanto la persona queda libre.',
    notWhole: 'Usa un número entero.',
    outOfRange: 'Usa de {{minimum}} a {{maximum}}.',
    wholeHours: '{{hours}} h',
  },
  timeZone: {
    title: 'Zona horaria',
    hint: 'Los turnos se reinician a medianoche en esta zona horaria.',
    search: 'Ciudad o país (en inglés)',
    suggested: 'Sugerencias',
    results: 'Resultados',
    thisPhone: 'Este teléfono',
    hasMore: 'Sigue escribiendo para acortar la lista.',
    empty: {
      title: 'Sin resultados',
      message: 'Prueba con tu país o la ciudad grande más cercana.',
    },
    unknown: 'Elige tu zona horaria de la lista.',
  },
  services: {
    title: 'Servicios',
    add: 'Agregar servicio',
    edit: 'Editar servicio',
    empty: {
      title: '¿Qué ofrece tu salón?',
      message: 'Empieza con los habituales. Puedes cambiarlos o archivarlos.',
    },
    addStarterSet: 'Agregar estos servicios',
    addOwn: 'Agregar los míos',
    starterSetAdded: 'Servicios agregados',
    archivedSection: 'Archivados',
    name: 'Nombre',
    color: 'Color · {{color}}',
    colorShared: 'Mismo color que {{names}}',
    duration: 'Duración',
    weight: 'Turnos que cuenta',
    weightHint: {
      none: 'No cuenta. La persona conserva su posición en la rotación.',
      half: 'Medio turno, para trabajos rápidos. Dos equivalen a un turno.',
      one: 'Un turno completo, como la mayoría.',
      oneAndHalf: 'Turno y medio, para trabajos más largos.',
      two: 'Dos turnos, para los trabajos más largos.',
    },
    saved: 'Se guardó {{name}}',
    archive: 'Archivar servicio',
    archiveTitle: '¿Archivar {{name}}?',
    archiveMessage:
      'Ya no se podrá asignar. Los turnos pasados y en curso lo conservan, y puedes restaurarlo cuando quieras.',
    archived: 'Se archivó {{name}}',
    archivedNotice: 'Este servicio está archivado y no se puede asignar.',
    restore: 'Restaurar servicio',
    restored: 'Se restauró {{name}}',
  },
  starter: {
    gelManicure: 'Manicura en gel',
    classicManicure: 'Manicura clásica',
    spaPedicure: 'Pedicura spa',
    gelPedicure: 'Pedicura en gel',
    acrylicFullSet: 'Uñas acrílicas',
    acrylicFill: 'Relleno acrílico',
    dipPowder: 'Polvo de inmersión',
    polishChange: 'Cambio de esmalte',
  },
  colors: {
    pink: 'Rosa',
    red: 'Rojo',
    orange: 'Naranja',
    gold: 'Dorado',
    lime: 'Lima',
    green: 'Verde',
    teal: 'Turquesa',
    sky: 'Celeste',
    blue: 'Azul',
    violet: 'Violeta',
    brown: 'Marrón',
    slate: 'Gris',
  },
  staff: {
    title: 'Personal',
    add: 'Agregar a alguien',
    sections: {
      active: 'Trabajan aquí',
      invited: 'Invitaciones',
      inactive: 'Sin acceso',
    },
    status: {
      invited: 'Pendiente',
      expired: 'Código vencido',
      inactive: 'Sin acceso',
    },
    noPhone: 'Sin teléfono',
    empty: {
      title: 'Por ahora solo estás tú',
      message: 'Agrega a tu personal para que marque entrada y reciba turnos.',
    },
    missing: {
      title: 'Ya no está en tu personal',
      message: 'Se quitó a esta persona. Sus turnos y horas se conservan.',
    },
    name: 'Nombre',
    nameTaken: 'Ya hay alguien que se llama {{name}}. Agrega una inicial.',
    nameHint: 'Aparece en los turnos y en la hoja de turnos.',
    email: 'Correo',
    emailHint:
      'No se envía ningún correo. Recibes un código para compartir que solo sirve con esta dirección.',
    phoneChoice: 'Cómo recibe turnos',
    withPhone: 'Con teléfono',
    noPhoneHint:
      'Tú marcas su entrada e inicias y terminas sus turnos. Puedes enviarle una invitación después.',
    addWithoutPhone: 'Agregar al personal',
    added: 'Se agregó a {{name}}',
    saved: 'Cambios guardados',
    rename: 'Cambiar nombre',
    access: 'Acceso',
    memberTitle: 'Ficha de personal',
  },
  skills: {
    title: 'Habilidades',
    all: 'Hace todos los servicios',
    some: 'Hace {{skillCount}} de {{serviceCount}} servicios',
    explanation:
      'Marca lo que hace {{name}}. Para lo demás se propone a la siguiente persona y {{name}} conserva su posición.',
  },
  invite: {
    section: 'Invitación',
    create: 'Obtener código',
    start: 'Invitar a la app',
    startDetail: 'Conserva sus turnos y horas',
    screenTitle: 'Invitar a {{name}}',
    show: 'Ver el código',
    validUntil: 'Válido hasta: {{time}}',
    reissue: 'Obtener otro código',
    reissueDetail: 'El anterior deja de servir',
    expiredDetail: 'El último código venció',
    changeEmail: 'Cambiar correo',
    title: 'Código de invitación de {{name}}',
    instructions:
      '{{name}} crea una cuenta con {{email}} y escribe este código. Sirve una vez. Vence: {{time}}',
    shareText:
      'Únete a {{shopName}} en Turnbloom: crea una cuenta con {{email}} y escribe el código de invitación {{code}}.',
  },
  shareCode: 'Compartir código',
  signInCode: {
    issue: 'Obtener código de acceso',
    issueDetail: 'Si olvidó su contraseña',
    title: 'Código de acceso de {{name}}',
    instructions:
      '{{name}} toca “¿Olvidaste tu contraseña?” y escribe {{email}}, este código y una contraseña nueva. Sirve una vez. Vence: {{time}}',
    shareText:
      'Tu código de acceso a Turnbloom es {{code}}. Toca “¿Olvidaste tu contraseña?” para usarlo. Vence: {{time}}',
  },
  actions: {
    promote: {
      label: 'Nombrar gerente',
      detail: 'Para la recepción o la dirección',
      title: '¿Nombrar gerente a {{name}}?',
      message:
        '{{name}} podrá asignar turnos, ver y corregir las horas de todos y cambiar el salón y su personal, incluso a ti.',
      success: '{{name}} ahora es gerente',
    },
    demote: {
      label: 'Cambiar a manicurista',
      detail: 'Recibe turnos, pero ya no gestiona',
      title: '¿Cambiar a {{name}} a manicurista?',
      message:
        '{{name}} ya no podrá gestionar el salón ni asignar turnos. Solo alguien de gerencia puede deshacerlo.',
      success: '{{name}} ahora es manicurista',
    },
    deactivate: {
      label: 'Desactivar',
      detail: 'Para ausencias; se puede deshacer',
      title: '¿Desactivar a {{name}}?',
      message:
        'Se marcará la salida de {{name}} y se cerrará su sesión. No recibirá turnos hasta que reactives su acceso. Sus turnos y horas se conservan.',
      success: 'Se desactivó a {{name}}',
    },
    reactivate: {
      label: 'Reactivar',
      detail: 'Vuelve a tu personal',
      title: '¿Reactivar a {{name}}?',
      message: '{{name}} podrá volver a marcar entrada y recibir turnos.',
      success: 'Se reactivó a {{name}}',
    },
    withdraw: {
      label: 'Retirar invitación',
      detail: 'El código deja de servir',
      title: '¿Retirar la invitación de {{name}}?',
      message:
        'El código dejará de servir. Puedes volver a invitar a {{name}} cuando quieras.',
      success: 'Se retiró la invitación de {{name}}',
    },
    remove: {
      label: 'Quitar del salón',
      detail: 'Para quien ya no trabaja aquí',
      title: '¿Quitar a {{name}}?',
      message:
        '{{name}} dejará tu personal y perderá el acceso al salón. Si tiene una jornada abierta, termina ahora. Sus turnos y horas se conservan.',
      success: 'Se quitó a {{name}}',
    },
    turnWarning: 'Se cancelará el turno actual de {{name}}.',
  },
} satisfies typeof en;
