import type { Cause, Contributions } from '@halal/contracts/causes';
import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../data/error-text.ts';
import type { Query } from '../../data/queries.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, HeroCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { openSignIn, useIsSignedIn, useMemberGate } from '../auth/session.ts';
import { CauseCover } from '../transactions/payee-cover.tsx';
import { CauseProgress } from './cause-progress.tsx';
import { ContributionsCard } from './contributions-card.tsx';
import { useCauses, useContributions } from './queries.ts';

function CauseCard({ cause }: { cause: Cause }): ReactNode {
  const runAsMember = useMemberGate();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/causes/${cause.id}`)}>
        <CauseCover photo={cause.photo} width="100%" height={140} radius={0} />
        <Text variant="rowTitle" style={styles.title}>
          {cause.title}
        </Text>
      </Touchable>
      <Column style={styles.progress}>
        <CauseProgress cause={cause}>
          <Button
            label="Donate"
            accessibilityLabel={`Donate to ${cause.title}`}
            isCompact
            onPress={() => runAsMember(() => router.push(`/donate/${cause.id}`))}
          />
        </CauseProgress>
      </Column>
    </Card>
  );
}

function GuestCard(): ReactNode {
  return (
    <HeroCard style={styles.guest}>
      <Text variant="section" color="onHero">
        Give to your community
      </Text>
      <Text color="onHeroMuted">Sign in to donate, and to see your contributions add up.</Text>
      <Button label="Sign in" variant="onDark" isCompact onPress={openSignIn} style={styles.guestButton} />
    </HeroCard>
  );
}

/** `hasCauses` is false while the list shows its own loading or error state. */
function MemberCard({ query, hasCauses }: { query: Query<Contributions>; hasCauses: boolean }): ReactNode {
  if (query.data) {
    return (
      <Touchable onPress={() => router.push('/contributions')}>
        <ContributionsCard title="My contributions" contributions={query.data} hasChart />
      </Touchable>
    );
  }
  if (query.error)
    return (
      hasCauses && (
        <ErrorBanner message={getErrorText(query.error)} actions={[{ label: 'Retry', onPress: query.refresh }]} />
      )
    );
  return <SkeletonBlock height={114} radius={RADIUS.hero} />;
}

export function GiveScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const causes = useCauses();
  const contributions = useContributions();
  return (
    <ScreenFrame title="Give">
      <PagedList
        query={{ ...causes, refresh: () => Promise.all([causes.refresh(), contributions.refresh()]) }}
        getKey={(cause) => cause.id}
        renderItem={(cause) => <CauseCard cause={cause} />}
        header={isSignedIn ? <MemberCard query={contributions} hasCauses={causes.data !== undefined} /> : <GuestCard />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={260} radius={RADIUS.card} />
            <SkeletonBlock height={260} radius={RADIUS.card} />
          </Skeleton>
        }
        empty={
          <EmptyState
            icon={HandHeart}
            title="No causes right now"
            message="New causes appear here. Until then, support a local business."
            action={{ label: 'Discover places', onPress: () => router.navigate('/') }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginVertical: 7 },
  title: { fontSize: 17, padding: 14, paddingBottom: 10 },
  progress: { padding: 14, paddingTop: 0 },
  guest: { gap: 6 },
  guestButton: { alignSelf: 'flex-start', marginTop: 6 },
});
