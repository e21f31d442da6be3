import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { Observable } from '../services.ts';

export function observeIsOnline(): Observable<boolean> {
  // The reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return { getValue: store.getState, subscribe: store.subscribe };
}
