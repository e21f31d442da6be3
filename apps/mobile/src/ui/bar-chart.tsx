import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors, type ColorName } from './theme.ts';

const MIN_BAR_HEIGHT = 5;

export interface Bar {
  value: number;
  label?: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  height: number;
  /** States the values in words. */
  accessibilityLabel: string;
  color?: ColorName;
  highlightColor?: ColorName;
}

export function BarChart({
  bars,
  height,
  accessibilityLabel,
  color = 'brand',
  highlightColor = 'brand',
}: BarChartProps): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Row gap={6} accessible role="img" aria-label={accessibilityLabel} style={styles.chart}>
      {bars.map(({ value, label, isHighlighted }, index) => (
        <Column key={index} gap={6} isFlexible>
          <View style={[styles.column, { height }]}>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) },
                isHighlighted
                  ? { backgroundColor: colors[highlightColor] }
                  : { backgroundColor: colors[color], opacity: 0.3 },
              ]}
            />
          </View>
          {label !== undefined && (
            <Text
              variant="caption"
              color="textMuted"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  column: { justifyContent: 'flex-end' },
  bar: { borderRadius: 5 },
  label: { fontSize: 11 },
});
