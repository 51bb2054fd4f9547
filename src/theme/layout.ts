export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = {
  xs: 6,
  sm: 10,
  input: 14,
  button: 16,
  card: 20,
  banner: 24,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 52,
  row: 56,
  button: 56,
  largeButton: 64,
  icon: 20,
  smallIcon: 16,
  /** The width to which a phone layout is limited on a tablet. */
  maxContentWidth: 560,
  /** Below this window width, rows drop their decoration to keep their text. */
  narrowWidth: 360,
  tabletWidth: 768,
  asideWidth: 380,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(34, 26, 36, 0.06), 0 6px 18px rgba(34, 26, 36, 0.05)',
  button: '0 8px 18px rgba(142, 31, 99, 0.26)',
  banner: '0 10px 24px rgba(43, 29, 63, 0.22)',
  floating: '0 10px 28px rgba(34, 26, 36, 0.24)',
  bar: '0 -4px 18px rgba(34, 26, 36, 0.07)',
} as const;

export const opacities = {pressed: 0.7, disabled: 0.5, backdrop: 0.5} as const;

export const TRANSITION_MS = 240;
