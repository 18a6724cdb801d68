import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing, tones, type Tone } from '../themes';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Square corners, for a strip across the whole screen. */
  fullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  title,
  tone = 'pending',
  icon = CircleAlert,
  action,
  fullWidth,
  style,
}: BannerProps) {
  const { background, foreground } = tones[tone];

  return (
    <Row
      gap={10}
      style={[
        styles.banner,
        fullWidth && styles.fullWidth,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {!!title && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'secondary' : 'secondaryBold'} color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryBold" color={foreground} centered style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.card, borderRadius: radius.input },
  fullWidth: { paddingHorizontal: spacing.screen, borderRadius: 0 },
  texts: { flex: 1, paddingVertical: 11 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
