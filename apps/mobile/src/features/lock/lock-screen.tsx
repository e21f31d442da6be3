import { StatusBar } from 'expo-status-bar';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../device/services.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Star, StarPattern } from '../../ui/star.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { requestUnlock, useLockState } from './lock-store.ts';

const PROMPT_TEXT = 'Use your face, fingerprint or passcode.';
const FAILURE_TEXT = "We couldn't confirm it's you.";

interface LockScreenProps {
  onSignOut: () => Promise<void>;
}

function FailureActions({ onSignOut }: LockScreenProps): ReactNode {
  const services = useServices();
  return (
    <Column gap={8}>
      <Button label="Retry" variant="onDark" onPress={() => requestUnlock(services)} />
      <Touchable onPress={onSignOut} style={styles.signOut}>
        <Text variant="rowTitle" color="onHero" isCentered>
          Sign out
        </Text>
      </Touchable>
    </Column>
  );
}

/** While the app is unlocked, this is the app switcher's cover and shows only the emblem. */
export function LockScreen({ onSignOut }: LockScreenProps): ReactNode {
  const { status } = useLockState();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, { backgroundColor: colors.hero }]}>
      <StatusBar style="light" />
      <StarPattern tileSize={64} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom + 12 }]}
      >
        <Column gap={24} style={styles.message}>
          <Star size={132} color={colors.onHeroAccent}>
            <Icon source={LockKeyhole} size={46} color="hero" />
          </Star>
          {status !== 'unlocked' && (
            <Column gap={8} style={styles.text}>
              <Text variant="title" color="onHero" role="heading" isCentered>
                App locked
              </Text>
              <Text color="onHeroMuted" aria-live="polite" isCentered>
                {status === 'failed' ? FAILURE_TEXT : PROMPT_TEXT}
              </Text>
            </Column>
          )}
        </Column>
        <View style={styles.actions}>{status === 'failed' && <FailureActions onSignOut={onSignOut} />}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 64, paddingBottom: 24 },
  text: { maxWidth: 320 },
  // Reserved, so that the emblem does not move when the buttons appear.
  actions: { minHeight: 116 },
  signOut: { minHeight: MIN_TOUCH_SIZE + 10, justifyContent: 'center' },
});
