import { StyleSheet } from 'react-native';

import { spacing } from '../themes';
import { Row } from './Row';
import { Text } from './Text';

type DetailRowProps = { label: string; value: string; isFigure?: boolean };

/** A label and its value, as one line of a card. */
export function DetailRow({ label, value, isFigure }: DetailRowProps) {
  return (
    <Row spread gap={spacing.lg}>
      <Text color="textSecondary">{label}</Text>
      <Text variant={isFigure ? 'figureSmall' : 'label'} selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
