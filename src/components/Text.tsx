import { Children, isValidElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useIsRtl } from '../store/settingsStore';
import { colors, getTextStyle, MAX_FONT_SCALE, type ColorName, type TextVariant } from '../themes';
import { containsUrdu, isolateLtr } from '../utils/text';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
};

/** Android ignores `writingDirection`, and would order "Rs 460 ادا کریں" from its first letter. */
const RIGHT_TO_LEFT_MARK = '\u200F';

/**
 * Chooses its font by the script of its content. In the Urdu layout, content without Urdu letters
 * (a plate, a phone number, an address) aligns with the layout and still reads left to right.
 */
export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  children,
  ...props
}: TextProps) {
  const isRtl = useIsRtl();
  const parts = Children.toArray(children);
  const isUrdu = parts.some((part) => (isValidElement(part) ? isRtl : containsUrdu(String(part))));

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, isUrdu),
        { color: colors[color] },
        isRtl && styles.rtl,
        centered && styles.centered,
        style,
      ]}
      {...props}
    >
      {isRtl && isUrdu && Platform.OS === 'android' && RIGHT_TO_LEFT_MARK}
      {isRtl && !isUrdu ? isolateLtr(parts.join('')) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
