import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, View } from 'react-native';

import { useIsRtl } from '../store/settingsStore';
import { colors, type ColorName } from '../themes';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; filled?: boolean };

/** Icons that point along the reading direction, and so are mirrored in Urdu. */
const DIRECTIONAL_ICONS = new Set([ArrowRight, ChevronLeft, ChevronRight, LogOut, SendHorizontal]);

export function Icon({ icon: Glyph, size = 20, color = 'text', filled }: IconProps) {
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.has(Glyph);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={1.9}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
