import type { BadgeKey } from '@halal/domain/badges';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Star } from '../../ui/star.tsx';
import { useColors } from '../../ui/theme.ts';
import { useReducedMotion } from '../../ui/use-reduced-motion.ts';
import { BADGE_ICONS } from './badge-icons.ts';

const BURST_SIZE = 176;
const PARTICLE_COUNT = 16;

/** The badge with small stars around it. They spring outward once, unless the user has reduced motion. */
export function BadgeBurst({ badgeKey }: { badgeKey: BadgeKey }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));

  useEffect(() => {
    progress.setValue(isMotionReduced ? 1 : 0);
    if (isMotionReduced) return undefined;
    const animation = Animated.spring(progress, { toValue: 1, friction: 5, tension: 50, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const particles = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
    const isOuter = index % 2 === 0;
    const translateY = Animated.multiply(progress, isOuter ? -80 : -66);
    const transform = [{ rotate: `${(index * 360) / PARTICLE_COUNT}deg` }, { translateY }];
    return (
      <Animated.View key={index} style={[styles.particle, { transform }]}>
        <Star size={isOuter ? 9 : 13} color={isOuter ? colors.accentFill : colors.brand} />
      </Animated.View>
    );
  });

  return (
    <View aria-hidden style={styles.burst}>
      {particles}
      <Animated.View style={{ transform: [{ scale: progress }] }}>
        <Star size={120} color={colors.accentFill}>
          <Icon source={BADGE_ICONS[badgeKey]} size={44} color="hero" />
        </Star>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { width: BURST_SIZE, height: BURST_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
});
