import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { createOncePerOwner } from '../data/scope.ts';
import { useServices, type Services } from '../device/services.ts';
import { Text } from './text.tsx';
import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING, useColors } from './theme.ts';

const TOAST_DURATION_MS = 4000;

/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET = 88;

const getToastStore = createOncePerOwner((_services: Services) =>
  createStore<{ message: string | null }>(() => ({ message: null })),
);

/** Shows a short confirmation or notice. A failure that needs an action belongs in a banner instead. */
export function showToast(services: Services, message: string): void {
  getToastStore(services).setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const store = getToastStore(useServices());
  const message = useStore(store, (state) => state.message);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(() => store.setState({ message: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, store]);

  if (message === null) return null;
  return (
    <View style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}>
      <View style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text variant="bodyStrong" color="background" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: SCREEN_PADDING,
    end: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { borderRadius: RADIUS.hero, paddingHorizontal: 18, paddingVertical: 12, boxShadow: FLOATING_SHADOW },
});
