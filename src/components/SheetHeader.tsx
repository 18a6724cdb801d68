import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../themes';
import { Row } from './Row';
import { Text } from './Text';

type SheetHeaderProps = { title: string; subtitle?: string; trailing?: ReactNode };

export function SheetHeader({ title, subtitle, trailing }: SheetHeaderProps) {
  return (
    <Row gap={spacing.md}>
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
