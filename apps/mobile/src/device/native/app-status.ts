import { AppState } from 'react-native';
import type { AppStatus, Observable } from '../services.ts';

export const appStatus: Observable<AppStatus> = {
  getValue() {
    const state = AppState.currentState;
    return state === 'background' || state === 'inactive' ? state : 'active';
  },
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
