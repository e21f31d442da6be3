import { StatusBar } from 'expo-status-bar';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { goBack } from '../../ui/screen.tsx';
import { StarPattern } from '../../ui/star.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

/** Keeps the error and the submit button under the focused field above the keyboard. */
const SUBMIT_AREA_HEIGHT = 150;

export function SignInLayout({ isDismissible, children }: { isDismissible: boolean; children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_AREA_HEIGHT}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <View style={[styles.hero, { backgroundColor: colors.hero, paddingTop: insets.top + 60 }]}>
        <StarPattern tileSize={64} />
        {isDismissible && (
          <View style={[styles.close, { top: insets.top + 8 }]}>
            <IconButton icon={X} variant="floating" accessibilityLabel="Close" onPress={goBack} />
          </View>
        )}
        <View style={[styles.logo, { backgroundColor: colors.onHeroAccent }]}>
          <Icon source={MapPinCheck} size={32} color="hero" />
        </View>
        <Text variant="display" color="onHero" role="heading">
          {'Halal places,\nclose to you.'}
        </Text>
        {/* At a large text size the tagline would push the submit button off the screen. */}
        {!isLargeText && (
          <Text color="onHeroMuted" style={styles.tagline}>
            Find, pay and support halal and Muslim-owned businesses.
          </Text>
        )}
      </View>
      <Column
        gap={14}
        style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom + 16 }]}
      >
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', gap: 10, paddingHorizontal: 24, paddingBottom: 28 + RADIUS.hero },
  close: { position: 'absolute', start: SCREEN_PADDING },
  logo: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.card,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tagline: { fontSize: 16, lineHeight: 23, maxWidth: 270 },
  sheet: {
    minHeight: 400,
    marginTop: -RADIUS.hero,
    borderTopStartRadius: RADIUS.hero,
    borderTopEndRadius: RADIUS.hero,
    padding: 24,
  },
});
