import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '../themes';
import { blockTapsBriefly, TapShield } from './TapShield';

type OverlayProps = {
  visible: boolean;
  scrim: 'sheetScrim' | 'dialogScrim';
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
};

export function Overlay({ visible, scrim, onClose, children }: OverlayProps) {
  useLayoutEffect(() => {
    if (!visible) {
      return undefined;
    }
    blockTapsBriefly();
    return blockTapsBriefly;
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors[scrim] }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
