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
} satisfies typeof en;
