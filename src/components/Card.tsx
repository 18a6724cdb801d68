import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, shadows, spacing, tones, type Tone } from '../themes';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  tone?: Tone;
  /** Makes the card a button, or a radio button when `selected` is also set. */
  onPress?: () => void;
  selected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone, onPress, selected, accessibilityLabel, style }: CardProps) {
  const cardStyle = [
    styles.card,
    tone && [styles.tinted, { backgroundColor: colors[tones[tone].background] }],
    selected && styles.selected,
    style,
  ];
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  const role: Role = selected === undefined ? 'button' : 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tinted: { borderColor: colors.transparent },
  selected: { borderColor: colors.action, backgroundColor: colors.actionSurface },
  list: { gap: 0, paddingVertical: spacing.xs },
});
