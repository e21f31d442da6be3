import { DEAL_STATES, type DealState } from '@halal/domain/deals';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import type { Choice } from '../../ui/choice-field.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame, useBottomInset } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/skeleton.tsx';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../ui/theme.ts';
import { DEAL_COVER_SIZE, DealCard } from './deal-card.tsx';
import { useDeals } from './queries.ts';

const STATE_CHOICES: Choice<DealState>[] = [
  { value: 'live', label: 'Live' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'draft', label: 'Drafts' },
  { value: 'ended', label: 'Ended' },
];

const EMPTY_TEXTS: Record<DealState, { title: string; message: string }> = {
  live: {
    title: 'No live deals',
    message: 'A deal shows on your listing, and we tell everyone who has you as a favorite.',
  },
  scheduled: { title: 'Nothing scheduled', message: 'Publish a deal with a later first day, and it starts by itself.' },
  draft: { title: 'No drafts', message: "Deals that you haven't published wait here. Only you see them." },
  ended: { title: 'No past deals', message: 'Deals move here after their last day, ready to run again.' },
};

function DealsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <SkeletonRow imageSize={DEAL_COVER_SIZE} />
          <SkeletonBlock width="80%" height={14} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADIUS.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DealsScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ businessId: string; state?: string }>();
  const state = DEAL_STATES.find((candidate) => candidate === parameters.state) ?? 'live';
  const query = useDeals(parameters.businessId, state);
  const bottomInset = useBottomInset();
  // The empty and error states have their own button.
  const hasPinnedButton = Boolean(query.data?.length);
  const openNewDeal = (): void => router.push(`/owner/${parameters.businessId}/deals/new`);

  return (
    <ScreenFrame title="Deals">
      <PagedList
        query={query}
        getKey={(deal) => deal.id}
        // The key resets a recycled card's busy and error state.
        renderItem={(deal) => <DealCard key={deal.id} deal={deal} />}
        header={
          <View style={styles.header}>
            <SegmentedControl
              choices={STATE_CHOICES}
              value={state}
              onChange={(value) => router.setParams({ state: value })}
            />
          </View>
        }
        skeleton={<DealsSkeleton />}
        empty={
          <EmptyState
            icon={TicketPercent}
            {...EMPTY_TEXTS[state]}
            action={{ label: 'New deal', onPress: openNewDeal }}
          />
        }
      />
      {hasPinnedButton && (
        <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>
          <Button label="New deal" icon={Plus} onPress={openNewDeal} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12 },
});
