import type en from '../en/errors';

export default {
  NO_CONNECTION: 'Sin conexión',
  VALIDATION_FAILED: 'Hay un dato no válido. Revísalo e inténtalo de nuevo.',
  UNAUTHENTICATED: 'Se cerró tu sesión. Vuelve a iniciarla para continuar.',
  INVALID_CREDENTIALS: 'El correo o la contraseña no son correctos.',
  MEMBERSHIP_INACTIVE:
    'Se desactivó tu acceso a este salón. Habla con tu gerente.',
  NO_SHOP: 'Aún no perteneces a ningún salón.',
  SHOP_INACTIVE: 'Cuenta del salón inactiva',
  FORBIDDEN: 'Solo gerencia puede hacer eso.',
  NOT_FOUND: 'Eso ya no existe.',
  FINISH_TURN_FIRST: 'Termina tu turno primero',
  TECHNICIAN_UNAVAILABLE: 'Esa persona no está disponible ahora.',
  INVALID_TURN_STATE: 'Este turno ya cambió. Revisa los turnos.',
  TURN_CANCELLED: 'Este turno se canceló',
  NOT_CLOCKED_IN: 'Primero hay que marcar la entrada.',
  SERVICE_ARCHIVED: 'Ese servicio se archivó. Elige otro.',
  SERVICE_NAME_TAKEN: 'Ya hay otro servicio con este nombre.',
  SERVICE_LIMIT_REACHED: 'Este salón llegó al límite de servicios.',
  STAFF_LIMIT_REACHED: 'Este salón llegó al límite de personal.',
  WAITLIST_LIMIT_REACHED: 'La lista de espera está llena.',
  WAITLIST_ENTRY_CLOSED: 'Este cliente ya no está en la lista de espera.',
  TURN_FROM_EARLIER_DATE: 'Solo se pueden corregir los turnos de hoy.',
  EMAIL_TAKEN: 'Este correo ya tiene una cuenta. Inicia sesión.',
  ALREADY_IN_SHOP: 'Esta cuenta ya pertenece a un salón.',
  ALREADY_ON_STAFF: 'Alguien de tu personal ya usa este correo.',
  INVALID_MEMBERSHIP_STATE: 'Ahora no se puede hacer eso con esta persona.',
  LAST_MANAGER: 'El salón necesita gerente. Primero nombra a otra persona.',
  SHIFT_OVERLAP: 'Este horario se cruza con otra jornada.',
  SHIFT_CHANGED:
    'Esta jornada cambió mientras la editabas. Revísala e inténtalo de nuevo.',
  PAYLOAD_TOO_LARGE: 'Es demasiado texto. Acórtalo e inténtalo de nuevo.',
  OUT_OF_ZONE: 'Solo se puede marcar la entrada en el salón.',
  LOW_ACCURACY:
    'Tu ubicación no es precisa. Acércate a una ventana e inténtalo de nuevo.',
  LOCATION_REQUIRED:
    'Se necesita tu ubicación para confirmar que estás en el salón.',
  INVALID_INVITE_CODE:
    'Ese código no funciona. Puede haber vencido o ser para otro correo.',
  INVALID_SIGN_IN_CODE:
    'Ese código no funciona. Revisa el correo o pide uno nuevo.',
  TIMES_REVERSED: 'El final debe ser posterior al inicio.',
  TIME_IN_FUTURE: 'Esa hora todavía no ha llegado.',
  BREAK_OUTSIDE_SHIFT: 'El descanso debe estar dentro de la jornada.',
  BREAK_OVERLAP: 'Dos descansos se cruzan.',
  RATE_LIMITED: 'Demasiados intentos. Espera 15 minutos e inténtalo de nuevo.',
  INTERNAL_ERROR: 'Algo salió mal. Inténtalo de nuevo.',
  DATABASE_UNAVAILABLE:
    'Turnbloom no está disponible por ahora. Inténtalo en un momento.',
} satisfies typeof en;
