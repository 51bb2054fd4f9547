import type en from '../en/account';

export default {
  email: 'Email',
  password: 'Mật khẩu',
  signIn: {
    tagline: 'Luôn biết khi nào tới tua mình.',
    submit: 'Đăng nhập',
  },
} satisfies typeof en;
