import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { MonthHeading } from '../../ui/month-heading.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { PointsCard } from './points-card.tsx';
import { PointsEntryRow } from './points-entry-row.tsx';
import { usePointsEntries, useRewards } from './queries.ts';

export function PointsScreen(): ReactNode {
  const rewards = useRewards();
  const entries = usePointsEntries();
  const refresh = (): Promise<unknown> => Promise.all([rewards.refresh(), entries.refresh()]);
  const openRules = (): void => router.push('/points/rules');

  return (
    <ScreenFrame title="Points history">
      <PagedList
        query={{ ...entries, refresh }}
        getKey={(entry) => entry.id}
        header={
          rewards.data && (
            <PointsCard pointsBalance={rewards.data.pointsBalance} linkLabel="How to earn" onPress={openRules} />
          )
        }
        renderItem={(entry, index) => (
          <>
            <MonthHeading timestamp={entry.createdAt} previousTimestamp={entries.data?.[index - 1]?.createdAt} />
            <PointsEntryRow entry={entry} />
          </>
        )}
        empty={
          <EmptyState
            icon={Sparkles}
            tone="accent"
            title="No points yet"
            message="Earn them when you visit, pay, recommend a business or give to a cause."
            action={{ label: 'Discover places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </ScreenFrame>
  );
}
