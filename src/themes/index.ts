export { colors, tones, type ColorName, type Tone } from './colors';
export { fontSources, fonts } from './fonts';
export { opacity, radius, shadows, sizes, spacing } from './layout';
export { getTextStyle, MAX_FONT_SCALE, type TextVariant } from './typography';
