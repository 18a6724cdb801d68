import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../themes';
import { Logo } from '../Logo';
import { ProfileButton } from '../ProfileButton';
import { Row } from '../Row';

export function HomeHeader() {
  return (
    <Row spread style={styles.header}>
      <View style={styles.brand}>
        <Logo size={30} showName />
      </View>
      <ProfileButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  brand: {
    paddingVertical: 7,
    paddingStart: spacing.sm,
    paddingEnd: spacing.card,
    borderRadius: radius.input,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
