import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsRtl } from '../../store/settingsStore';
import { colors, opacity, radius, spacing } from '../../themes';
import { normalizeDigits } from '../../utils/typedInput';
import { Text } from '../Text';

export const CODE_LENGTH = 6;

type CodeInputProps = {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
  isLocked: boolean;
};

/** Finds the code in typed digits, or in a whole pasted message that has other numbers too. */
function extractCode(text: string) {
  const compact = normalizeDigits(text);
  const completeCode = compact.match(/\d+/g)?.find((digits) => digits.length === CODE_LENGTH);
  return completeCode ?? compact.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Six boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeInput({ value, onChange, isInvalid, isLocked }: CodeInputProps) {
  const { t } = useTranslation();
  const isRtl = useIsRtl();

  return (
    <View style={isLocked && styles.locked}>
      <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              !isLocked && !isInvalid && index === value.length && styles.active,
            ]}
          >
            <Text variant="figureMedium">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        readOnly={isLocked}
        autoFocus={!isLocked}
        // `caretHidden` would also disable Android's paste menu.
        selectionColor={colors.transparent}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: opacity.disabled },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  active: { borderColor: colors.action },
  invalid: { borderColor: colors.dangerText },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: colors.transparent, opacity: 0.02 },
});
