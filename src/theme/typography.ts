import type {TextStyle} from 'react-native';

/** Each weight is its own font family, named by PostScript name on both platforms. */
const REGULAR = 'Lato-Regular';
const BOLD = 'Lato-Bold';
const BLACK = 'Lato-Black';

export const typography = {
  timer: {fontFamily: BLACK, fontSize: 54, lineHeight: 64, letterSpacing: -1},
  banner: {
    fontFamily: BLACK,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.7,
  },
  title: {fontFamily: BLACK, fontSize: 26, lineHeight: 33, letterSpacing: -0.5},
  heading: {
    fontFamily: BLACK,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  section: {fontFamily: BLACK, fontSize: 17, lineHeight: 22},
  row: {fontFamily: BLACK, fontSize: 15, lineHeight: 20},
  body: {fontFamily: REGULAR, fontSize: 16, lineHeight: 22},
  lead: {fontFamily: BOLD, fontSize: 15, lineHeight: 21},
  label: {fontFamily: BLACK, fontSize: 13, lineHeight: 18},
  secondary: {fontFamily: BOLD, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: BOLD, fontSize: 12, lineHeight: 16},
  chip: {fontFamily: BLACK, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Inputs have no line height: it misplaces the caret on iOS. */
export const inputTypography = {fontFamily: BOLD, fontSize: 16} as const;

export const placeholderTypography = {fontFamily: REGULAR} as const;
