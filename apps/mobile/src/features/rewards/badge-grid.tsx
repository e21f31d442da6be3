import type { Badge } from '@halal/contracts/rewards';
import { BADGE_KEYS, BADGES } from '@halal/domain/badges';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useServices } from '../../device/services.ts';
import { Card } from '../../ui/card.tsx';
import { formatDate } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { BADGE_ICONS } from './badge-icons.ts';

const RING_SIZE = 60;
const RING_WIDTH = 5;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Keeps "Community" on one line in a half-width tile of a 320-point screen. */
const MAX_NAME_FONT_SCALE = 1.4;

function BadgeRing({ badge }: { badge: Badge }): ReactNode {
  const colors = useColors();
  const isEarned = badge.earnedAt !== null;
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ringDrawing}>
        <Circle {...circle} stroke={colors.surfaceMuted} fill={isEarned ? colors.accentFill : 'none'} />
        {badge.progress > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={colors.accentFill}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * badge.progress) / badge.target, RING_LENGTH]}
          />
        )}
      </Svg>
      <View>
        <Icon source={BADGE_ICONS[badge.key]} size={24} color={isEarned ? 'hero' : 'accent'} />
      </View>
    </View>
  );
}

function BadgeTile({ badge }: { badge: Badge }): ReactNode {
  const services = useServices();
  const { name, goal, achievement } = BADGES[badge.key];
  const status = badge.earnedAt ? 'Earned' : `${badge.progress} of ${badge.target}`;
  const explanation = badge.earnedAt ? `${achievement} Earned on ${formatDate(badge.earnedAt)}.` : goal;
  return (
    <Touchable aria-label={`${name}, ${status}`} onPress={() => showToast(services, explanation)} style={styles.tile}>
      <Card style={styles.card}>
        <BadgeRing badge={badge} />
        <Column gap={2}>
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {status}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function BadgeGrid({ badges }: { badges: Badge[] }): ReactNode {
  return (
    <Row gap={10} isWrapping style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile key={badge.key} badge={badge} />
      ))}
    </Row>
  );
}

export function BadgeGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap={10} isWrapping>
        {BADGE_KEYS.map((key) => (
          <View key={key} style={styles.tile}>
            <SkeletonBlock height={134} radius={RADIUS.card} />
          </View>
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, alignItems: 'center', gap: 8, paddingVertical: 12, paddingHorizontal: 8 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  ringDrawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
