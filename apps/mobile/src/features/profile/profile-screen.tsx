import type { User } from '@halal/contracts/auth';
import type { Badge, Rewards } from '@halal/contracts/rewards';
import { BADGES } from '@halal/domain/badges';
import { router, useFocusEffect } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../data/error-text.ts';
import { invalidateResources } from '../../data/invalidation.ts';
import type { Query } from '../../data/queries.ts';
import { useUserScope } from '../../data/scope.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { StaleNotice } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Tag } from '../../ui/tag.tsx';
import { GuestState } from '../auth/guest-state.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { NotificationsButton } from '../notifications/notifications-button.tsx';
import { BadgeGrid, BadgeGridSkeleton } from '../rewards/badge-grid.tsx';
import { BADGE_ICONS } from '../rewards/badge-icons.ts';
import { PointsCard } from '../rewards/points-card.tsx';
import { useRewards } from '../rewards/queries.ts';
import { ProfileLinks } from './profile-links.tsx';

function EarnedLabels({ badges }: { badges: Badge[] }): ReactNode {
  const earnedBadges = badges.filter((badge) => badge.earnedAt !== null);
  if (earnedBadges.length === 0) return null;
  return (
    <Row gap={6} isWrapping style={styles.labels}>
      {earnedBadges.map(({ key }) => (
        <Tag key={key} label={BADGES[key].name} tone="accent" icon={BADGE_ICONS[key]} />
      ))}
    </Row>
  );
}

/** An error here is a banner, so that the links beneath it stay in view. */
function Badges({ rewards }: { rewards: Query<Rewards> }): ReactNode {
  if (rewards.data) return <BadgeGrid badges={rewards.data.badges} />;
  if (!rewards.error) return <BadgeGridSkeleton />;
  return <ErrorBanner message={getErrorText(rewards.error)} actions={[{ label: 'Retry', onPress: rewards.refresh }]} />;
}

function MemberProfile({ user }: { user: User }): ReactNode {
  const scope = useUserScope();
  const rewards = useRewards();
  // A tab stays mounted, so points earned elsewhere would otherwise not show on return.
  useFocusEffect(useCallback(() => invalidateResources(scope, ['rewards']), [scope]));

  const actions = (
    <Row>
      <NotificationsButton />
      <IconButton icon={Settings} accessibilityLabel="Settings" onPress={() => router.push('/settings')} />
    </Row>
  );
  return (
    <Screen title={user.displayName ?? 'Profile'} actions={actions} onRefresh={rewards.refresh}>
      <EarnedLabels badges={rewards.data?.badges ?? []} />
      <StaleNotice query={rewards} />
      <PointsCard
        pointsBalance={rewards.data?.pointsBalance ?? user.pointsBalance}
        linkLabel="History"
        onPress={() => router.push('/points')}
      />
      <SectionHeader title="Badges" />
      <Badges rewards={rewards} />
      <ProfileLinks />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  if (user) return <MemberProfile user={user} />;
  return (
    <Screen
      title="Profile"
      footer={<Button variant="plain" label="Privacy and credits" onPress={() => router.push('/privacy')} />}
    >
      <GuestState
        icon={Award}
        title="Get more from every visit"
        message="Sign in to earn points and badges, keep your receipts, and recommend or list a business."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ labels: { marginVertical: -4 } });
