export const colors = {
  primary: '#8E1F63',
  primaryTint: '#FBE6F1',
  primaryTintBorder: '#E9A5C9',
  primaryHalo: 'rgba(142, 31, 99, 0.09)',
  text: '#221A24',
  textSecondary: '#665C68',
  placeholder: '#7C717E',
  divider: '#EFE9EF',
  inputBorder: '#DDD3DE',
  track: '#ECE6EC',
  skeleton: 'rgba(102, 72, 104, 0.1)',
  controlBorder: '#988C9A',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F1F6',
  card: 'rgba(255, 255, 255, 0.8)',
  page: '#F7F5F7',
  ink: '#2B1D2E',
  backdrop: '#221A24',
  error: '#B42318',
  live: '#16A34A',
  transparent: 'transparent',
  onGradient: '#FFFFFF',
  onGradientFill: 'rgba(255, 255, 255, 0.14)',
  onGradientBorder: 'rgba(255, 255, 255, 0.3)',
} as const;

/** Text and fill pairs for chips, notices and icon tiles. */
export const tones = {
  success: {text: '#0F6B3F', fill: '#DDF5E7'},
  warning: {text: '#8A4B00', fill: '#FDEFD6'},
  info: {text: '#1E4FA3', fill: '#E3EDFD'},
  error: {text: '#B42318', fill: '#FEF0EE'},
  neutral: {text: '#574D5A', fill: '#EEE8EF'},
  brand: {text: colors.primary, fill: colors.primaryTint},
  solid: {text: colors.surface, fill: colors.primary},
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  brand: ['#C2307C', '#8E1F63', '#561349'],
  waiting: ['#6A4C86', '#45305E', '#2B1D3F'],
  working: ['#0F7A55', '#0B5F45', '#073F31'],
  break: ['#2F62C4', '#1E4FA3', '#14336E'],
} as const;

export type GradientName = keyof typeof gradients;

export const pageGradient = {
  stops: [
    {offset: 0, color: '#F4E1EC'},
    {offset: 0.22, color: '#F8F1F5'},
    {offset: 0.55, color: '#F7F5F7'},
    {offset: 1, color: '#F8F2EF'},
  ],
  edgeColor: '#E6DDF8',
} as const;
