import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../themes';
import { Text } from './Text';

/** An unread count on the top end corner of its parent. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="pill" color="textOnDark" centered>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    end: -5,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
