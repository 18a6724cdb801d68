import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useIsRtl } from '../store/settingsStore';
import { colors, getTextStyle, MAX_FONT_SCALE, radius, sizes, spacing } from '../themes';
import { containsUrdu, countCodePoints } from '../utils/text';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  value: string;
  error?: string;
  hint?: string;
  prefix?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Monospaced and left-to-right in every language: phones, amounts, plates. */
  figures?: boolean;
  /** Shows a counter. Longer input is kept, for validation to refuse. */
  maxCodePoints?: number;
  /** The initial height of a multiline field. */
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  prefix,
  icon,
  trailing,
  figures,
  maxCodePoints,
  multiline,
  minHeight = multiline ? 104 : sizes.input,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isRtl = useIsRtl();
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const { fontFamily, fontSize } = getTextStyle(
    figures && inputProps.value ? 'figure' : 'input',
    containsUrdu(inputProps.value || (inputProps.placeholder ?? '')),
  );

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <View style={[styles.inputRow, figures && isRtl && styles.reversed]}>
          {icon && <Icon icon={icon} color="action" />}
          {!!prefix && <Prefix text={prefix} />}
          <Input
            aria-label={label}
            multiline={multiline}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.action}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize, minHeight: minHeight - 2 * BORDER_WIDTH },
              multiline && styles.multiline,
              isRtl && (figures ? styles.ltr : styles.rtl),
            ]}
            {...inputProps}
          />
          {trailing}
        </View>
        {maxCodePoints !== undefined && <Counter text={inputProps.value} limit={maxCodePoints} />}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

function Prefix({ text }: { text: string }) {
  return (
    <>
      <Text variant="figure" color="textSecondary">
        {text}
      </Text>
      <View style={styles.prefixDivider} />
    </>
  );
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const count = countCodePoints(text);

  return (
    <Text
      variant="caption"
      color={count > limit ? 'dangerText' : 'textSecondary'}
      style={styles.counter}
    >
      {`${count}/${limit}`}
    </Text>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingHorizontal: spacing.card,
    borderRadius: radius.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.dangerText },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  reversed: { flexDirection: 'row-reverse' },
  input: { flex: 1, minWidth: 0, padding: 0, color: colors.text },
  multiline: { maxHeight: 200, paddingVertical: spacing.card, textAlignVertical: 'top' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right' },
  prefixDivider: { width: 1, height: 24, backgroundColor: colors.borderStrong },
  counter: { alignSelf: 'flex-end', marginBottom: 10 },
});
