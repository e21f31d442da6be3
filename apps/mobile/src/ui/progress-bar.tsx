import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, type ColorName } from './theme.ts';

interface ProgressBarProps {
  /** From 0 to 1. A larger value shows as full. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, accessibilityLabel, color = 'brand' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: RADIUS.pill } });
