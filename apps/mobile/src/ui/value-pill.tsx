import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text.tsx';
import { MIN_TOUCH_SIZE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ValuePillProps {
  text: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A value that opens a picker. */
export function ValuePill({ text, accessibilityLabel, onPress }: ValuePillProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={text}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: useColors().surfaceMuted }]}
    >
      <Text variant="bodyStrong" isTabular>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, borderRadius: 10, justifyContent: 'center' },
});
