import type en from '../en/account';

export default {
  email: 'Correo',
  password: 'Contraseña',
  signIn: {
    tagline: 'Siempre sabrás cuándo te toca.',
    submit: 'Iniciar sesión',
  },
} satisfies typeof en;
