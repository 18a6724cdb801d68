import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Slightly longer than the platforms' double-tap timeout of 300 ms. */
const BLOCK_DURATION_MS = 350;

const useShieldStore = create(() => ({ isActive: false }));
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps the second tap of a double tap from reaching a control that has just appeared. */
export function blockTapsBriefly() {
  clearTimeout(releaseTimer);
  useShieldStore.setState({ isActive: true });
  releaseTimer = setTimeout(() => useShieldStore.setState({ isActive: false }), BLOCK_DURATION_MS);
}

/** Blocks taps briefly when `layoutKey` changes, and when the component unmounts. */
export function useBlockTapsOnChange(layoutKey: string | number | boolean) {
  useLayoutEffect(() => blockTapsBriefly, [layoutKey]);
}

/** Absorbs the taps that `blockTapsBriefly` blocks. Render it last at the root and in a modal. */
export function TapShield() {
  const isActive = useShieldStore((shield) => shield.isActive);

  return isActive ? (
    <View testID="tapShield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
