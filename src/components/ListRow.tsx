import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName, type Tone } from '../themes';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Omits the vertical padding, for a row that heads a card. */
  flush?: boolean;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="placeholder" />,
  flush,
}: ListRowProps) {
  const rowStyle = [styles.row, !flush && styles.padded];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  padded: { paddingVertical: 11 },
  texts: { flex: 1, gap: 1 },
});
