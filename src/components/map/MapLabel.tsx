import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../themes';
import { Text } from '../Text';

/** The dark pill that names a point or a route. */
export function MapLabel({ text }: { text: string }) {
  return (
    <View style={styles.pill}>
      <Text variant="secondaryBold" color="textOnDark" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 280,
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radius.full,
    backgroundColor: colors.dark,
  },
});
