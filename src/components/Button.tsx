import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacity, radius, sizes, spacing, type ColorName } from '../themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'action', foreground: 'textOnDark' },
  secondary: { background: 'card', foreground: 'text' },
  danger: { background: 'danger', foreground: 'textOnDark' },
  text: { background: 'transparent', foreground: 'action' },
  mutedText: { background: 'transparent', foreground: 'textSecondary' },
  dangerText: { background: 'transparent', foreground: 'dangerText' },
  onDark: { background: 'actionSoft', foreground: 'text' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 44 points high instead of 54. */
  compact?: boolean;
  /** Shares the width of its row equally with its siblings. */
  grow?: boolean;
  /** Shows progress and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  pending,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'secondary' && styles.outlined,
        (compact || background === 'transparent') && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {pending && <ActivityIndicator color={colors[foreground]} />}
      {!pending && icon && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={compact ? 'label' : 'cardTitle'}
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  outlined: { borderColor: colors.border },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
