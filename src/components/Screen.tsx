import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../themes';
import { BackButton } from './BackButton';
import { HeaderGradient } from './HeaderGradient';
import { Row } from './Row';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

type ScreenProps = ScreenBodyProps & {
  title?: string;
  subtitle?: string;
  hideBack?: boolean;
  onBack?: () => void;
  /** Between the back button and the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A strip under the header that does not scroll. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  gradient?: boolean;
};

/** The frame of a stack screen. */
export function Screen({
  title,
  subtitle,
  hideBack,
  onBack,
  leading,
  trailing,
  banner,
  footer,
  gradient,
  ...bodyProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {gradient && <HeaderGradient />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row gap={spacing.md} style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          {!hideBack && <BackButton onPress={onBack} />}
          {leading}
          <View style={styles.fill}>
            {!!title && (
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
            {!!subtitle && (
              <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </Row>
        {banner}
        <ScreenBody {...bodyProps} />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
