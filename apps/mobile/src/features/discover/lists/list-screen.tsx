import { listCuratedBusinesses, listLimitedTimeDeals, listTrending } from '@halal/contracts/discover';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../ui/paged-list.tsx';
import { ScreenFrame } from '../../../ui/screen.tsx';
import type { Origin } from '../origin.ts';
import { useDirectoryList, useFeed } from '../queries.ts';
import { WithOrigin } from '../with-origin.tsx';
import { DealCard } from './cards.tsx';
import { DirectoryRow, DirectorySkeleton } from './directory-row.tsx';
import { NoResults } from './no-results.tsx';

function TrendingList({ origin }: { origin: Origin }): ReactNode {
  return (
    <ScreenFrame title="Trending this week">
      <PagedList
        query={useDirectoryList('trending', origin, listTrending)}
        getKey={(business) => business.id}
        renderItem={(business, index) => <DirectoryRow business={business} rank={index + 1} />}
        skeleton={<DirectorySkeleton />}
        empty={<NoResults title="Nothing is trending yet" />}
      />
    </ScreenFrame>
  );
}

function LimitedTimeList({ origin }: { origin: Origin }): ReactNode {
  return (
    <ScreenFrame title="Limited time">
      <PagedList
        query={useDirectoryList('limited-time', origin, listLimitedTimeDeals)}
        getKey={(deal) => deal.id}
        renderItem={(deal) => (
          <View style={styles.deal}>
            <DealCard deal={deal} />
          </View>
        )}
        skeleton={<DirectorySkeleton />}
        empty={<NoResults title="No deals ending soon" />}
      />
    </ScreenFrame>
  );
}

function CuratedList({ origin, listId }: { origin: Origin; listId: string }): ReactNode {
  const title = useFeed(origin).data?.curatedLists.find((list) => list.id === listId)?.title;
  const query = useDirectoryList(listId, origin, (client, request, options) =>
    listCuratedBusinesses(client, listId, request, options),
  );
  return (
    <ScreenFrame title={title ?? 'Our picks'}>
      <PagedList
        query={query}
        getKey={(business) => business.id}
        renderItem={(business) => <DirectoryRow business={business} />}
        skeleton={<DirectorySkeleton />}
        empty={<NoResults title="No places in this list" />}
      />
    </ScreenFrame>
  );
}

/** The `id` parameter is `trending`, `limited-time` or the id of a curated list. */
export function ListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  function renderList(origin: Origin): ReactNode {
    if (id === 'trending') return <TrendingList origin={origin} />;
    if (id === 'limited-time') return <LimitedTimeList origin={origin} />;
    return <CuratedList origin={origin} listId={id} />;
  }
  return <WithOrigin>{renderList}</WithOrigin>;
}

const styles = StyleSheet.create({ deal: { paddingBottom: 12 } });
