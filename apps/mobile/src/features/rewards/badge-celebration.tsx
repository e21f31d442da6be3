import { BADGES, type BadgeKey } from '@halal/domain/badges';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createOncePerOwner, useUserScope, type UserScope } from '../../data/scope.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { useIsAppCovered } from '../lock/use-lock-cover.ts';
import { BadgeBurst } from './badge-burst.tsx';
import { useRewards } from './queries.ts';

/** At the counter, nothing may cover the scanner, the amount or the confirmation code. */
const PAYMENT_PATH_PATTERN = /^\/(scan|pay|checkout)(\/|$)/;

interface SeenBadgesState {
  /** Null until the first response, whose badges were earned before this sign-in and are not celebrated. */
  seenKeys: BadgeKey[] | null;
}

const getSeenBadgesStore = createOncePerOwner((scope: UserScope) =>
  createStore<SeenBadgesState>()(
    persist((): SeenBadgesState => ({ seenKeys: null }), {
      name: 'rewards/seen-badges',
      storage: createJSONStorage(() => scope.cacheStorage),
    }),
  ),
);

function markBadgeSeen(scope: UserScope, badgeKey: BadgeKey): void {
  getSeenBadgesStore(scope).setState(({ seenKeys }) => ({ seenKeys: [...(seenKeys ?? []), badgeKey] }));
}

function CelebrationDialog({ badgeKey }: { badgeKey: BadgeKey }): ReactNode {
  const scope = useUserScope();
  const { name, achievement } = BADGES[badgeKey];

  useEffect(() => {
    Keyboard.dismiss();
    scope.services.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`New badge: ${name}`);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      markBadgeSeen(scope, badgeKey);
      return true;
    });
    return () => subscription.remove();
  }, [scope, badgeKey, name]);

  // Not a native `Modal`, which would appear above the app lock.
  return (
    <View role="dialog" accessibilityViewIsModal aria-label="New badge" style={styles.backdrop}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.dialog}>
          <BadgeBurst badgeKey={badgeKey} />
          <Column gap={6}>
            <Text variant="captionStrong" color="accent" isCentered>
              New badge
            </Text>
            <Text variant="title" role="heading" isCentered>
              {name}
            </Text>
            <Text color="textMuted" isCentered>
              {achievement}
            </Text>
          </Column>
          <Button label="Continue" onPress={() => markBadgeSeen(scope, badgeKey)} />
        </Card>
      </ScrollView>
    </View>
  );
}

/** Covers the app once for each newly earned badge. It waits for the end of a payment, and for the app lock. */
export function BadgeCelebration(): ReactNode {
  const store = getSeenBadgesStore(useUserScope());
  const seenKeys = useStore(store, (state) => state.seenKeys);
  const earnedKeys = useRewards().data?.badges.flatMap((badge) => (badge.earnedAt ? [badge.key] : []));
  const isPaying = PAYMENT_PATH_PATTERN.test(usePathname());
  const isCovered = useIsAppCovered();

  useEffect(() => {
    if (seenKeys === null && earnedKeys) store.setState({ seenKeys: earnedKeys });
  }, [store, seenKeys, earnedKeys]);

  if (isPaying || isCovered) return null;
  const newKey = seenKeys && earnedKeys?.find((key) => !seenKeys.includes(key));
  return newKey ? <CelebrationDialog key={newKey} badgeKey={newKey} /> : null;
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(6, 12, 10, 0.6)',
  },
  content: { flexGrow: 1, paddingHorizontal: 24, paddingVertical: 60, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: 340, padding: 20, gap: 16, borderRadius: RADIUS.hero },
});
