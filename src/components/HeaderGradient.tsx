import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../themes';

const HEIGHT_BELOW_STATUS_BAR = 84;

export function HeaderGradient() {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.actionSoft, colors.background]}
      style={[styles.gradient, { height: insets.top + HEIGHT_BELOW_STATUS_BAR }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, start: 0, end: 0 },
});
