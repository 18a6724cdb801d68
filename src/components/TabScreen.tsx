import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../themes';
import { HeaderGradient } from './HeaderGradient';
import { Row } from './Row';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

type TabScreenProps = ScreenBodyProps & { title: string; trailing?: ReactNode };

/** The frame of a top-level screen above the tab bar. */
export function TabScreen({ title, trailing, ...bodyProps }: TabScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <HeaderGradient />
      <Row gap={spacing.md} style={styles.header}>
        <Text role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
