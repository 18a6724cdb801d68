import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../themes';

type RowProps = ViewProps & {
  gap?: number;
  /** Pushes the first and last child to opposite ends. */
  spread?: boolean;
  wrap?: boolean;
};

export function Row({ gap = spacing.sm, spread, wrap, style, ...props }: RowProps) {
  return (
    <View
      style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
