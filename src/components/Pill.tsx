import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, tones, type Tone } from '../themes';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { background, foreground } = tones[tone];

  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="pill" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 24, paddingHorizontal: 10, paddingVertical: 2, borderRadius: radius.full },
});
