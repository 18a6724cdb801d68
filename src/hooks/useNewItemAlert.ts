import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePlatform } from '../services/PlatformContext';

/** Vibrates when `items` gains an item, and reads the first new one out to a screen reader. */
export function useNewItemAlert<Item extends { id: string }>(
  items: Item[],
  describeItem: (item: Item) => string,
) {
  const { device } = usePlatform();
  const knownIds = useRef(new Set<string>());
  const announceItem = useEffectEvent((item: Item) => {
    device.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(describeItem(item));
  });

  useEffect(() => {
    const newItem = items.find(({ id }) => !knownIds.current.has(id));
    knownIds.current = new Set(items.map(({ id }) => id));
    if (newItem) {
      announceItem(newItem);
    }
  }, [items]);
}
