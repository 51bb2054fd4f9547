import type en from '../en/account';

export default {
  email: 'Correo',
  emailInvalid: 'Revisa el correo. Debe ser como nombre@example.com.',
  password: 'Contraseña',
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  passwordHint:
    'Al menos {{minLength}} caracteres. Unas cuantas palabras sirven.',
  wrongPassword: 'Esa contraseña no es correcta.',
  language: 'Idioma',
  code: {
    wrongLength: 'El código tiene 6 letras y números.',
    unusedCharacter:
      'Los códigos nunca llevan 0, O, 1, I ni L. Revisa el tuyo.',
  },
  signIn: {
    tagline: 'Siempre sabrás cuándo te toca.',
    submit: 'Iniciar sesión',
    forgotPassword: '¿Olvidaste tu contraseña?',
    newHere: '¿Primera vez?',
  },
  create: {
    title: 'Crear una cuenta',
    heading: 'Te damos la bienvenida',
    message:
      'Después te unirás a tu salón con un código de invitación o crearás el tuyo.',
    emailHint: 'Si te invitaron, usa el correo que tiene tu gerente.',
    submit: 'Crear cuenta',
  },
  reset: {
    title: 'Restablecer contraseña',
    heading: 'Pide un código a tu gerente',
    message:
      'Lo obtiene al abrir tu nombre en Gestión, Personal. Dura 15 minutos.',
    code: 'Código de acceso',
    submit: 'Guardar y entrar',
    managerHelp:
      'Si eres gerente, pídelo a quien administra Turnbloom para tu salón.',
  },
  noShop: {
    title: 'Pide una invitación a tu gerente',
    message: 'Dale este correo y te dará un código.',
    code: 'Código de invitación',
    submit: 'Unirme al salón',
    joined: 'Ya eres parte de {{shopName}}',
    setUpShop: 'Crear mi propio salón',
    setUpShopDetail: 'Si tu salón aún no usa Turnbloom',
  },
  shopInactive: {
    message:
      '{{shopName}} no puede usar Turnbloom por ahora. Tus horas y turnos se conservan. Pregunta a quien dirige el salón.',
    checkAgain: 'Volver a comprobar',
    stillInactive: 'El salón sigue inactivo.',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    notice:
      'Tu sesión seguirá abierta aquí y se cerrará en tus otros teléfonos.',
    submit: 'Guardar contraseña',
    saved: 'Contraseña cambiada',
  },
  delete: {
    title: 'Eliminar mi cuenta',
    heading: 'No se puede deshacer',
    message:
      'Se borran tu correo y tu contraseña, y se cierran todas tus sesiones.',
    shopKeepsHistory:
      '{{shopName}} conserva tus horas y turnos anteriores con el nombre {{displayName}}. La jornada abierta termina y el turno sin terminar se cancela.',
    passwordHint: 'Escríbela para confirmar que eres tú.',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: '{{email}} se eliminará para siempre.',
    confirm: 'Eliminar para siempre',
    dismiss: 'Conservar mi cuenta',
    deleted: 'Tu cuenta se eliminó.',
  },
} satisfies typeof en;
