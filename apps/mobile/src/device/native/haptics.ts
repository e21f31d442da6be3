import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind } from '../services.ts';

export function playHaptic(kind: HapticKind): void {
  if (kind === 'selection') void selectionAsync();
  else void notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
