import { listNearby } from '@halal/contracts/discover';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../device/hooks.ts';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { CityPicker } from '../places/city-picker.tsx';
import { DiscoverHeader } from './discover-header.tsx';
import { DiscoverLists } from './lists/discover-lists.tsx';
import { FeedSkeleton } from './lists/feed-sections.tsx';
import { LocationBanner } from './location-banner.tsx';
import { DiscoverMap } from './map/discover-map.tsx';
import { useOrigin, usePositionUpdates, type Origin } from './origin.ts';
import { useDirectoryList, useFeed } from './queries.ts';
import { useDiscoverState } from './store.ts';

function DiscoverContent({ origin }: { origin: Origin }): ReactNode {
  // Both load beside the map, so the lists are ready for a switch and for a lost connection.
  const feed = useFeed(origin);
  const nearby = useDirectoryList('nearby', origin, listNearby);
  const hasMapFailed = useDiscoverState((state) => state.hasMapFailed);
  const isMapAvailable = useIsOnline() && !hasMapFailed;
  const isMapShown = useDiscoverState((state) => state.view === 'map') && isMapAvailable;

  return (
    <Column isFlexible>
      <DiscoverHeader cuisines={feed.data?.cuisines ?? []} cityName={origin.cityName} />
      {!hasMapFailed && (
        <DiscoverMap
          key={origin.cityName && `${origin.lat},${origin.lng}`}
          origin={origin}
          nearest={nearby.data?.[0]}
          isShown={isMapShown}
        />
      )}
      {!isMapShown && <DiscoverLists origin={origin} feed={feed} nearby={nearby} />}
    </Column>
  );
}

export function DiscoverScreen(): ReactNode {
  usePositionUpdates();
  const origin = useOrigin();
  const isLocating = useDiscoverState((state) => state.locationStatus === 'pending');
  const pickCity = useDiscoverState((state) => state.pickCity);

  if (origin) return <DiscoverContent origin={origin} />;
  if (isLocating) {
    return (
      <Screen title="Discover">
        <Text color="textMuted">Finding halal places near you…</Text>
        <FeedSkeleton />
      </Screen>
    );
  }
  return (
    <Screen title="Choose a city">
      <LocationBanner cityName={null} />
      <CityPicker onPick={pickCity} />
    </Screen>
  );
}
