import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '../api/errorMessage';
import { shadows, sizes, spacing } from '../themes';
import { Banner } from './Banner';

const VISIBILITY_TIME_MS = 5000;
/** A toast appears below the header, so that it hides neither Back nor SOS. */
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;

const toastConfig = {
  success: ({ text1 }) =>
    text1 ? <Banner tone="dark" icon={CircleCheck} message={text1} style={styles.toast} /> : null,
  info: ({ text1 }) =>
    text1 ? <Banner tone="dark" icon={Info} message={text1} style={styles.toast} /> : null,
  error: ({ text1 }) =>
    text1 ? <Banner tone="urgent" icon={CircleAlert} message={text1} style={styles.toast} /> : null,
} satisfies ToastConfig;

export function showToast(message: string, type: keyof typeof toastConfig = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), 'error');
}

/** Shows the messages of `showToast`. Render it once, last at the root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + HEADER_HEIGHT}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '90%', boxShadow: shadows.floating, pointerEvents: 'none' },
});
