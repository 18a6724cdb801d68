import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type Tone } from '../themes';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

type DialogProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** The buttons, after any further content. */
  children: ReactNode;
};

export function Dialog({ visible, onClose, title, message, icon, tone, children }: DialogProps) {
  return (
    <Overlay visible={visible} scrim="dialogScrim" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              {icon && <IconTile icon={icon} tone={tone} size={56} round />}
              <Text role="heading" variant="sheetTitle" centered>
                {title}
              </Text>
              {!!message && (
                <Text color="textSecondary" centered>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '86%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.screen, paddingTop: spacing.lg },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
});
