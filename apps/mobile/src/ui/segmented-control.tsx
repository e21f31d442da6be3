import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from './choice-field.tsx';
import { Row } from './layout.tsx';
import { COMPACT_MAX_FONT_SCALE, Text } from './text.tsx';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ choices, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row gap={0} role="tablist" isWrapping style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.input, padding: 3 },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 38,
    paddingHorizontal: 8,
    borderRadius: RADIUS.input - 3,
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
