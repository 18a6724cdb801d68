import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing } from '../themes';

type SheetProps = {
  children: ReactNode;
  /** Stays visible while the content scrolls: the place for the primary action. */
  footer?: ReactNode;
  /** The largest share of the window's height that the sheet takes before it scrolls. */
  maxHeightRatio?: number;
  /** True on a tab screen, where the tab bar already clears the home indicator. */
  aboveTabBar?: boolean;
  onHeightChange?: (height: number) => void;
  /** Lets the user drag the sheet away. */
  onDismiss?: () => void;
};

const HANDLE_HEIGHT = 22;

// The library takes a footer component, not an element; a context keeps that component stable.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

/** A bottom sheet as tall as its content. Render it last in a full-screen parent. */
export function Sheet({
  children,
  footer,
  maxHeightRatio = 0.66,
  aboveTabBar,
  onHeightChange,
  onDismiss,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const maxHeight = Math.round(useWindowDimensions().height * maxHeightRatio);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = spacing.md + (aboveTabBar ? 0 : insets.bottom);
  const height = Math.min(maxHeight, Math.round(contentHeight) + HANDLE_HEIGHT);

  useEffect(() => {
    onHeightChange?.(height);
  }, [height, onHeightChange]);

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  );

  return (
    <FooterContext value={footerView}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={!!onDismiss}
        onClose={onDismiss}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        footerComponent={footer ? Footer : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            style={[
              styles.content,
              { paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
