import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useColors, type ColorName, type Tone } from './theme.ts';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ source: Source, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const value = useColors()[color];
  return <Source size={size} color={value} fill={isFilled ? value : 'none'} style={styles.icon} aria-hidden />;
}

/** An icon on a soft circle, for the start of a row. */
export function IconBadge({
  source,
  tone = 'brand',
  size = 44,
}: {
  source: IconSource;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon source={source} size={size * 0.48} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
