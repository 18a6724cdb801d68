import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../themes';
import { IconTile } from './IconTile';
import { Text } from './Text';

type OutcomeProps = { icon: LucideIcon; tone: Tone; title: string; message: string };

/** The centered heading of a screen that reports a result. */
export function Outcome({ icon, tone, title, message }: OutcomeProps) {
  return (
    <View style={styles.outcome}>
      <IconTile icon={icon} tone={tone} size={72} round />
      <Text role="heading" aria-live="polite" variant="screenTitle" centered>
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
});
