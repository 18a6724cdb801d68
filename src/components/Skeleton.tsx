import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius, sizes, spacing } from '../themes';
import { Card } from './Card';
import { Row } from './Row';

type SkeletonProps = { width?: DimensionValue; height?: number; borderRadius?: number };

/** A pulsing block in place of content that is loading. */
export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height, borderRadius }, pulseStyle]} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap={spacing.md}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} borderRadius={radius.chip} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </View>
          </Row>
          <Skeleton height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.track },
  cards: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
