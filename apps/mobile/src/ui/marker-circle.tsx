import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme.ts';

const SHADOW_MARGIN = 4;

interface MarkerCircleProps {
  size: number;
  color: string;
  children: ReactNode;
}

/** The content of a map marker. Its transparent frame is the touch target, and holds the shadow on Android. */
export function MarkerCircle({ size, color, children }: MarkerCircleProps): ReactNode {
  const { onHero } = useColors();
  const frameSize = Math.max(MIN_TOUCH_SIZE, size + 2 * SHADOW_MARGIN);
  return (
    <View style={[styles.centered, { width: frameSize, height: frameSize }]}>
      <View
        style={[
          styles.centered,
          styles.circle,
          { width: size, height: size, backgroundColor: color, borderColor: onHero },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADIUS.pill, borderWidth: 2, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
});
