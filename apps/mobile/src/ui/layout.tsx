import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: BoxProps): ReactNode {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lays its children out horizontally, centered vertically. */
export function Row({
  gap = 8,
  isFlexible,
  isWrapping,
  style,
  ...props
}: BoxProps & { isWrapping?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, { gap }, isFlexible && styles.flexible, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: 'wrap' },
});
