import { useNavigation, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '../device/services.ts';

/**
 * Asks before the back button or a swipe discards unsaved input. Returns `leaveScreen`, which runs a navigation
 * without asking: call it after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate: () => void) => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  // The navigation waits for a render, because the guard is lifted by rendering.
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => exit?.navigate(), [exit]);

  usePreventRemove(hasUnsavedInput && exit === null, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard your changes?',
      message: "What you've entered won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) setExit({ navigate: () => navigation.dispatch(data.action) });
  });

  return (navigate) => setExit({ navigate });
}
