export default {
  email: 'Email',
  password: 'Password',
  signIn: {
    tagline: "Always know when you're next.",
    submit: 'Sign in',
  },
};
