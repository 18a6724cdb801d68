import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { ConfirmDialogHost } from './components/ConfirmDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { TapShield } from './components/TapShield';
import { ToastHost } from './components/Toast';
import { useInitialLayoutDirection } from './hooks/useLanguage';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { SignedInRoot } from './navigation/SignedInRoot';
import type { PlatformAdapters } from './services/adapters';
import { PlatformContext } from './services/PlatformContext';
import { useIsSignedIn } from './store/sessionStore';
import { colors, fontSources } from './themes';

type AppProps = { adapters: PlatformAdapters; apiUrl: string };

void SplashScreen.preventAutoHideAsync();

export function App(props: AppProps) {
  const isSignedIn = useIsSignedIn();

  return (
    <AppProviders {...props}>
      <ErrorBoundary>{isSignedIn ? <SignedInRoot /> : <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}

/** Keeps the splash screen up until the fonts, the stores and the session have loaded. */
export function AppProviders({ adapters, apiUrl, children }: AppProps & { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isStarted = useStartup(adapters, apiUrl);
  useInitialLayoutDirection(adapters.device, isStarted);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <PlatformContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            {children}
            <ConfirmDialogHost />
            <ToastHost />
            <TapShield />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
