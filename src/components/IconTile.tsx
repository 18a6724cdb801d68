import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, tones, type Tone } from '../themes';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number; round?: boolean };

export function IconTile({ icon, tone = 'neutral', size = sizes.iconTile, round }: IconTileProps) {
  const { background, foreground } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.47)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  round: { borderRadius: radius.full },
});
