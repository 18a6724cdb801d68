import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Offer } from '../api/types';
import { useCountdown } from '../hooks/useCountdown';
import { colors, radius } from '../themes';

const EXPIRING_THRESHOLD_S = 10;
const TICK_ANIMATION = { duration: 1000, easing: Easing.linear };

/** A bar that drains until the offer expires, and turns amber near the end. */
export function OfferTimer({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const remainingS = useCountdown(offer.expiresAt);
  const durationS = (Date.parse(offer.expiresAt) - Date.parse(offer.createdAt)) / 1000;
  const fraction = useSharedValue(Math.min(remainingS / durationS, 1));
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

  useEffect(() => {
    fraction.set(withTiming(Math.max(remainingS - 1, 0) / durationS, TICK_ANIMATION));
  }, [fraction, remainingS, durationS]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('booking.offers.secondsLeft', { seconds: remainingS })}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, remainingS <= EXPIRING_THRESHOLD_S && styles.expiring, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.action },
  expiring: { backgroundColor: colors.star },
});
