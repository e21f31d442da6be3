import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from '../../data/query-provider.tsx';
import { useColors, useIsDark } from '../../ui/theme.ts';
import { ToastHost } from '../../ui/toast.tsx';
import { useAppFonts } from '../../ui/use-app-fonts.ts';
import { useSignOut } from '../account/use-sign-out.ts';
import { SessionProvider } from '../auth/session-provider.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { LockGate } from '../lock/lock-gate.tsx';
import { NotificationPoller } from '../notifications/notification-poller.tsx';
import { PaymentRecovery } from '../payments/payment-recovery.tsx';
import { BadgeCelebration } from '../rewards/badge-celebration.tsx';
import { SavedPlacesSync } from '../saved-places/saved-places-sync.tsx';
import { RootStack } from './root-stack.tsx';

/** What runs for as long as a member is signed in, whichever screen is open. */
function MemberTasks(): ReactNode {
  const user = useCurrentUser();
  if (!user?.displayName) return null;
  return (
    <Fragment key={user.id}>
      <SavedPlacesSync />
      <NotificationPoller />
      <PaymentRecovery />
      <BadgeCelebration />
    </Fragment>
  );
}

function AppContent(): ReactNode {
  const { signOutOfThisDevice } = useSignOut();
  return (
    <LockGate onSignOut={signOutOfThisDevice}>
      <RootStack />
      <MemberTasks />
      <ToastHost />
    </LockGate>
  );
}

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (areFontsReady) void SplashScreen.hideAsync();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryProvider>
            <SessionProvider>
              <StatusBar style="auto" />
              <AppContent />
            </SessionProvider>
          </QueryProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
