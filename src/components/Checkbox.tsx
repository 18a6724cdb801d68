import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: 'checkbox' | 'radio';
};

export function Checkbox({ label, checked, onChange, role = 'checkbox' }: CheckboxProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, role === 'radio' && styles.round, checked && styles.checked]}>
        {checked && <Icon icon={Check} size={16} color="textOnDark" />}
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.placeholder,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.full },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flex: 1 },
});
