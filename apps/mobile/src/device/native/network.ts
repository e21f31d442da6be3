import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Observable } from '../services.ts';

export function observeIsOnline(): Observable<boolean> {
  // The reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { getValue: store.getState, subscribe: store.subscribe };
}
