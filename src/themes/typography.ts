import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

const latinStyles = {
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  cardTitle: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  secondaryBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureSmall: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 19 },
  figure: { fontFamily: fonts.mono, fontSize: 17, lineHeight: 23 },
  figureMedium: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 28 },
  figureLarge: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 35 },
  figureHero: { fontFamily: fonts.mono, fontSize: 36, lineHeight: 44 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof latinStyles;

const URDU_MIN_FONT_SIZE = 13;
const URDU_LINE_HEIGHT_RATIO = 1.65;

/** Naskh needs taller lines than Latin type, and letter spacing would break its joins. */
function deriveUrduStyle({ fontFamily, fontSize }: (typeof latinStyles)[TextVariant]): TextStyle {
  const urduFontSize = Math.max(URDU_MIN_FONT_SIZE, fontSize < 20 ? fontSize + 1 : fontSize - 1);
  return {
    fontFamily: fontFamily === fonts.medium ? fonts.urduMedium : fonts.urduBold,
    fontSize: urduFontSize,
    lineHeight: Math.round(urduFontSize * URDU_LINE_HEIGHT_RATIO),
  };
}

export function getTextStyle(variant: TextVariant, isUrduScript: boolean): TextStyle {
  return isUrduScript ? deriveUrduStyle(latinStyles[variant]) : latinStyles[variant];
}

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 1.6;
