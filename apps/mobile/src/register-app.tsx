import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext, type Services } from './device/services.ts';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app. `services` supplies everything that a browser or a test runner cannot. */
export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
