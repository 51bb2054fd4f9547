export default {
  email: 'Email',
  emailInvalid: 'Check the email. It should look like name@example.com.',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordHint: 'At least {{minLength}} characters. A few words work well.',
  wrongPassword: "That password isn't right.",
  language: 'Language',
  code: {
    wrongLength: 'The code has 6 letters and numbers.',
    unusedCharacter: 'Codes never contain 0, O, 1, I or L. Check yours again.',
  },
  signIn: {
    tagline: "Always know when you're next.",
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    newHere: 'New here?',
  },
  create: {
    title: 'Create an account',
    heading: 'Welcome to Turnbloom',
    message:
      "Next, you'll join your shop with an invite code or set up your own.",
    emailHint: 'If you were invited, use the email your manager has.',
    submit: 'Create account',
  },
  reset: {
    title: 'Reset password',
    heading: 'Ask your manager for a code',
    message:
      "They'll find it under your name in Manage, Staff. It works for 15 minutes.",
    code: 'Sign-in code',
    submit: 'Save and sign in',
    managerHelp:
      'Managers get their code from whoever runs Turnbloom for the shop.',
  },
  noShop: {
    title: 'Ask your manager for an invite',
    message: "Give them this email, and they'll give you a code.",
    code: 'Invite code',
    submit: 'Join shop',
    joined: 'Welcome to {{shopName}}',
    setUpShop: 'Set up my own shop',
    setUpShopDetail: "For a salon that's new to Turnbloom",
  },
  shopInactive: {
    message:
      "{{shopName}} can't use Turnbloom right now. Your hours and turns are kept. Ask the shop's owner.",
    checkAgain: 'Check again',
    stillInactive: 'The shop is still inactive.',
  },
  changePassword: {
    title: 'Change password',
    notice: "You'll stay signed in here. Your other phones will be signed out.",
    submit: 'Save new password',
    saved: 'Password changed',
  },
  delete: {
    title: 'Delete my account',
    heading: "This can't be undone",
    message:
      "Your email and password are erased, and you're signed out everywhere.",
    shopKeepsHistory:
      '{{shopName}} keeps your past hours and turns under the name {{displayName}}. An open shift ends, and an unfinished turn is cancelled.',
    passwordHint: "Enter it to confirm it's you.",
    confirmTitle: 'Delete your account?',
    confirmMessage: '{{email}} will be deleted for good.',
    confirm: 'Delete for good',
    dismiss: 'Keep my account',
    deleted: 'Your account was deleted.',
  },
};
