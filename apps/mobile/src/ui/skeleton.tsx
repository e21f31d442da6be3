import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { Column, Row } from './layout.tsx';
import { RADIUS, useColors } from './theme.ts';
import { useReducedMotion } from './use-reduced-motion.ts';

const PULSE_DURATION_MS = 700;

/** Pulses the `SkeletonBlock`s inside it, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, { opacity }]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = 8,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().surfaceMuted }} />;
}

export function SkeletonRow({ imageSize = 44 }: { imageSize?: number }): ReactNode {
  return (
    <Row gap={12}>
      <SkeletonBlock width={imageSize} height={imageSize} radius={RADIUS.input} />
      <Column gap={10} isFlexible>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="85%" height={12} />
      </Column>
    </Row>
  );
}

export function ListSkeleton({ rowCount = 6, imageSize }: { rowCount?: number; imageSize?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} imageSize={imageSize} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 16, paddingVertical: 8 } });
