import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacity, radius, sizes, spacing } from '../themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is set, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled,
  accessibilityLabel,
  style,
}: ChipProps) {
  const foreground = selected ? 'textOnDark' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} size={17} color={foreground} />}
      <Text variant="secondaryBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: spacing.card,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
