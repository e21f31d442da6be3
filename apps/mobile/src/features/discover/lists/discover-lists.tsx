import type { Feed, NearbyBusiness } from '@halal/contracts/discover';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery, Query } from '../../../data/queries.ts';
import { useIsOnline } from '../../../device/hooks.ts';
import { Banner, OfflineBanner } from '../../../ui/banner.tsx';
import { TextButton } from '../../../ui/button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { PagedList } from '../../../ui/paged-list.tsx';
import { StaleNotice } from '../../../ui/query-view.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { LocationBanner } from '../location-banner.tsx';
import type { Origin } from '../origin.ts';
import { useDiscoverState } from '../store.ts';
import { ViewSwitch } from '../view-switch.tsx';
import { DirectoryRow, DirectorySkeleton } from './directory-row.tsx';
import { FeedSections, FeedSkeleton } from './feed-sections.tsx';
import { NoResults } from './no-results.tsx';

const VIEW_SWITCH_CLEARANCE = 88;

interface DiscoverListsProps {
  origin: Origin;
  feed: Query<Feed>;
  nearby: PagedQuery<NearbyBusiness>;
}

export function DiscoverLists({ origin, feed, nearby }: DiscoverListsProps): ReactNode {
  const isOnline = useIsOnline();
  const { hasMapFailed, setMapFailed, radiusKm } = useDiscoverState((state) => state);
  const query = {
    ...nearby,
    error: nearby.error ?? feed.error,
    refresh: () => Promise.all([nearby.refresh(), feed.refresh()]),
  };

  const notice = (
    <>
      {isOnline ? <StaleNotice query={query} /> : <OfflineBanner message="You're offline, so the map can't load." />}
      {isOnline && hasMapFailed && (
        <Banner
          icon={MapIcon}
          message="The map couldn't load, so here's the list."
          actions={[{ label: 'Try the map again', onPress: () => setMapFailed(false) }]}
        />
      )}
      <LocationBanner cityName={origin.cityName} />
    </>
  );
  const header = (
    <Column gap={20} style={styles.header}>
      {feed.data ? <FeedSections feed={feed.data} /> : !feed.error && <FeedSkeleton />}
      {Boolean(nearby.data?.length) && (
        <SectionHeader title={origin.cityName ? `Around ${origin.cityName}` : 'Nearby'}>
          <TextButton
            label={`${radiusKm} km`}
            accessibilityLabel={`Within ${radiusKm} km, change`}
            onPress={() => router.push('/filters')}
          />
        </SectionHeader>
      )}
    </Column>
  );

  return (
    <Column isFlexible>
      <PagedList
        query={query}
        getKey={(business) => business.id}
        renderItem={(business) => <DirectoryRow business={business} />}
        notice={notice}
        header={header}
        skeleton={<DirectorySkeleton />}
        empty={<NoResults title="No places found" />}
        bottomPadding={VIEW_SWITCH_CLEARANCE}
      />
      {isOnline && !hasMapFailed && (
        <View style={styles.viewSwitch}>
          <ViewSwitch target="map" />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
  viewSwitch: { position: 'absolute', bottom: 28, alignSelf: 'center' },
});
