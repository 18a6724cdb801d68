import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';

/** The argument of `useFonts`. Android selects a weight by family name, so each is a family. */
export const fontSources = {
  JetBrainsMono_700Bold,
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
  NotoNaskhArabic_500Medium,
  NotoNaskhArabic_700Bold,
};

export const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  mono: 'JetBrainsMono_700Bold',
  urduMedium: 'NotoNaskhArabic_500Medium',
  urduBold: 'NotoNaskhArabic_700Bold',
} as const satisfies Record<string, keyof typeof fontSources>;
