import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'text' : 'neutralText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={18} color={foreground} />}
            <Text variant="label" color={foreground} centered style={styles.label}>
              {option.label}
            </Text>
            {!!option.count && (
              <Text variant="figureSmall" color="neutralText">
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
