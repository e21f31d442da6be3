import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from './choice-field.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useIsLargeText } from './use-is-large-text.ts';

interface SegmentedControlProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ choices, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const widthStyle = useIsLargeText() && styles.largeTextSegment;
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
            style={[styles.segment, widthStyle, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'} isCentered style={styles.label}>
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
  // At most three to a line, so that wrapped lines are evenly filled.
  largeTextSegment: { minWidth: '33%', minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 14 },
});
