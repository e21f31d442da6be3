import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RADIUS } from '../../ui/theme.ts';
import { useIsSignedIn } from '../auth/session.ts';

/** Routes that are not listed here are public. */
export function RootStack(): ReactNode {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Screen name="scan" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="search" options={{ animation: 'fade' }} />
      <Stack.Screen
        name="filters"
        options={{ presentation: 'formSheet', sheetAllowedDetents: [0.9], sheetCornerRadius: RADIUS.hero }}
      />
    </Stack>
  );
}

export function MemberStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
