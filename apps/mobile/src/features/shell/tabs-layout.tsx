import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabScreenContext } from '../../ui/screen.tsx';
import { useCurrentUser, useIsGuest, useIsSignedIn } from '../auth/session.ts';
import { TabBar } from './tab-bar.tsx';

export function TabsLayout(): ReactNode {
  const isOwner = useCurrentUser()?.roles.includes('owner') ?? false;
  const isSignedIn = useIsSignedIn();
  const isGuest = useIsGuest();

  // The tabs are the root stack's anchor, which `Stack.Protected` cannot guard.
  if (!isSignedIn && !isGuest) return <Redirect href="/sign-in" />;
  return (
    <TabScreenContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <TabBar activeName={state.routes[state.index]?.name} isOwner={isOwner} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="saved" />
        <Tabs.Screen name="give" />
        <Tabs.Screen name="profile" />
        <Tabs.Protected guard={isOwner}>
          <Tabs.Screen name="dashboard" />
        </Tabs.Protected>
      </Tabs>
    </TabScreenContext>
  );
}
