import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { colors, radius, spacing, type Tone } from '../themes';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon. */
  artwork?: ReactNode;
  action?: { label: string; onPress: () => void; pending?: boolean };
};

export function EmptyState({
  title,
  message,
  icon,
  tone = 'success',
  artwork,
  action,
}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.container}>
      <View style={[styles.card, isShortWindow && styles.compactCard]}>
        {artwork && <View style={styles.artwork}>{artwork}</View>}
        {icon && <IconTile icon={icon} tone={tone} size={isShortWindow ? 52 : 72} round />}
        <View style={styles.texts}>
          <Text role="heading" variant="sheetTitle" centered>
            {title}
          </Text>
          <Text color="textSecondary" centered>
            {message}
          </Text>
        </View>
        {action && <Button {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  compactCard: { gap: spacing.md, paddingVertical: spacing.screen },
  artwork: {
    width: 168,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.successTint,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
