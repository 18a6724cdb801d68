import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../themes';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like a search field, and opens the search screen. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Search} color="action" />
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
});
