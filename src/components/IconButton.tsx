import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacity, radius, shadows, sizes } from '../themes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { CountBadge } from './CountBadge';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` casts a shadow, for use over a map. */
  variant?: 'outlined' | 'floating' | 'primary' | 'plain';
  round?: boolean;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  round,
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        round && styles.round,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'textOnDark' : 'text'} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.action },
  plain: { backgroundColor: colors.transparent },
  round: { borderRadius: radius.full },
  disabled: { opacity: opacity.disabled },
});
