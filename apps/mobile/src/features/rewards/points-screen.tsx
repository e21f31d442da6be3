import type { PointsEntry } from '@halal/contracts/rewards';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatMonth } from '../../ui/format.ts';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { PointsCard } from './points-card.tsx';
import { PointsEntryRow } from './points-entry-row.tsx';
import { usePointsEntries, useRewards } from './queries.ts';

function MonthHeading({ entry, previousEntry }: { entry: PointsEntry; previousEntry?: PointsEntry }): ReactNode {
  const month = formatMonth(entry.createdAt);
  if (previousEntry && formatMonth(previousEntry.createdAt) === month) return null;
  return (
    <Text variant="captionStrong" color="textMuted" role="heading" style={styles.month}>
      {month}
    </Text>
  );
}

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
            <MonthHeading entry={entry} previousEntry={entries.data?.[index - 1]} />
            <PointsEntryRow entry={entry} />
          </>
        )}
        empty={
          <EmptyState
            icon={Sparkles}
            tone="accent"
            title="No points yet"
            message="Visit, pay at or recommend a local business, or give to a cause, and your points appear here."
            action={{ label: 'Discover places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 14, paddingBottom: 2 } });
