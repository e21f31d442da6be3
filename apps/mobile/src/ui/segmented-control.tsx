import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from './choice-field.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, useColors, useIsDark } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ choices, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: useIsDark() ? colors.background : colors.surface };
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
            style={[styles.segment, isSelected && selectedStyle]}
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
    minHeight: 38,
    paddingHorizontal: 8,
    borderRadius: RADIUS.input - 3,
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
