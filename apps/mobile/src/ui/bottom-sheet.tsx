import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, BackHandler, Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { SectionHeader } from './section-header.tsx';
import { RADIUS, SCREEN_PADDING, useColors } from './theme.ts';
import { useReducedMotion } from './use-reduced-motion.ts';

const SLIDE_DISTANCE = 80;
const ENTER_DURATION_MS = 220;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers its parent, which must fill the screen. It is not a native modal, which would draw above the app lock. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { background } = useColors();
  const { bottom } = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [useReducedMotion() ? 0 : SLIDE_DISTANCE, 0],
  });
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, { toValue: 1, duration: ENTER_DURATION_MS, useNativeDriver: true }).start();
  }, [progress]);

  // A link or an alert can open another screen above the sheet, and the back button then belongs to that screen.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { opacity: progress }]}
    >
      <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      <Animated.View style={[styles.sheet, { backgroundColor: background, transform: [{ translateY }] }]}>
        <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom: bottom + 12 }]}>
          <SectionHeader title={title}>
            <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
          </SectionHeader>
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  backdrop: { flex: 1 },
  sheet: { maxHeight: '90%', borderTopStartRadius: RADIUS.hero, borderTopEndRadius: RADIUS.hero },
  content: { gap: 14, padding: SCREEN_PADDING },
});
