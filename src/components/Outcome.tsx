import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../themes';
import { IconTile } from './IconTile';
import { Text } from './Text';

type OutcomeProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** Leaves room for a form on the same screen. */
  compact?: boolean;
};

/** The centered heading of a screen that reports a result. */
export function Outcome({ icon, tone, title, message, compact }: OutcomeProps) {
  return (
    <View style={[styles.outcome, compact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={compact ? 60 : 72} round />
      <Text role="heading" accessibilityLiveRegion="polite" variant="screenTitle" centered>
        {title}
      </Text>
      <Text color="textSecondary" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  compact: { gap: spacing.xs, marginBottom: 0 },
});
