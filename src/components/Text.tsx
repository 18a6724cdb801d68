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
/** Captures Latin words and numbers, with the spaces and punctuation between them. */
const LATIN_RUN = /([a-z\d](?:[ -~\u00A0]*[a-z\d])?)/i;

/**
 * Sets the Latin runs of an Urdu text in the Latin font. The mark before each separator keeps
 * "Rs 450 · 10" from being ordered as one left-to-right run.
 */
function renderUrdu(text: string, variant: TextVariant, isRtl: boolean) {
  const { fontFamily } = getTextStyle(variant, false);
  const markedText = isRtl ? text.replaceAll('·', `${RIGHT_TO_LEFT_MARK}·`) : text;

  return markedText.split(LATIN_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <NativeText key={index} style={{ fontFamily }}>
        {run}
      </NativeText>
    ),
  );
}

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

  function renderContent() {
    if (isUrdu) {
      return Children.map(parts, (part) =>
        typeof part === 'string' ? renderUrdu(part, variant, isRtl) : part,
      );
    }
    return isRtl ? isolateLtr(parts.join('')) : children;
  }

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
      {renderContent()}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
