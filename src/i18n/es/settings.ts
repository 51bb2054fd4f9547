import type en from '../en/settings';

export default {
  alerts: 'Avisos de turno',
  notifications: {
    title: 'Notificaciones',
    granted: 'Activadas',
    denied: 'Desactivadas',
    undetermined: 'Aún sin activar',
    warning: 'Sin notificaciones, solo recibes avisos con Turnbloom abierto.',
  },
  keepAwake: {
    title: 'Pantalla encendida durante la jornada',
    detail: 'Gasta más batería',
  },
  language: {
    phone: 'Idioma del teléfono',
  },
  account: 'Cuenta',
  signOut: {
    title: '¿Cerrar sesión en Turnbloom?',
    message:
      'Este teléfono dejará de recibir avisos de turno. Cerrar sesión no marca tu salida.',
    stillClockedIn:
      'Tu jornada sigue abierta. Cerrar sesión no marca tu salida: sigues en la rotación, pero este teléfono deja de recibir avisos.',
  },
  version: 'Turnbloom versión {{version}}',
} satisfies typeof en;
