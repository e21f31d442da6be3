import type { SavedPlace } from '@halal/contracts/saved-places';
import { router, useFocusEffect } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../device/hooks.ts';
import { useServices } from '../../device/services.ts';
import { EmptyState, ErrorState } from '../../ui/empty-state.tsx';
import { formatDate, formatQuantity } from '../../ui/format.ts';
import type { IconSource } from '../../ui/icon.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenBody } from '../../ui/screen.tsx';
import { ListSkeleton } from '../../ui/skeleton.tsx';
import { BUSINESS_ROW_COVER_SIZE, BusinessRow } from '../businesses/business-row.tsx';
import { FavoriteButton } from './favorite-button.tsx';
import { useSyncEngine } from './hooks.ts';
import { listPlaces, type ListName } from './lists.ts';
import { ReactionButton } from './reaction-button.tsx';
import { DroppedChangesNotice, SyncStatusNotice } from './sync-notices.tsx';

const EMPTY_STATES: Record<ListName, { icon: IconSource; message: string }> = {
  favorites: { icon: Bookmark, message: 'Save the places you love and find them on all your devices.' },
  visited: { icon: CircleCheck, message: 'Mark the places you have been to, and earn points for your visits.' },
  reacted: { icon: Heart, message: "Tap the heart on a place you'd like to go to again." },
};

function formatVisits({ visitedAt, visitCount, business }: SavedPlace): string | undefined {
  if (visitedAt === null) return undefined;
  const date = formatDate(visitedAt, business.timeZone);
  return visitCount > 1 ? `${formatQuantity(visitCount, 'visit')} · last on ${date}` : `Visited ${date}`;
}

function SavedRow({ place, listName }: { place: SavedPlace; listName: ListName }): ReactNode {
  const { business } = place;
  return (
    <BusinessRow
      business={business}
      note={listName === 'visited' ? formatVisits(place) : (business.address ?? undefined)}
      accessory={
        listName === 'reacted' ? <ReactionButton business={business} /> : <FavoriteButton business={business} />
      }
    />
  );
}

function EmptyList({ listName }: { listName: ListName }): ReactNode {
  const engine = useSyncEngine();
  const { hasDownloaded, error } = useStore(engine.placesStore);
  const isOnline = useIsOnline();

  if (hasDownloaded) {
    const action = { label: 'Discover places', onPress: () => router.navigate('/') };
    return (
      <>
        <SyncStatusNotice />
        <EmptyState {...EMPTY_STATES[listName]} title="No places yet" action={action} />
      </>
    );
  }
  if (isOnline && error === undefined) return <ListSkeleton imageSize={BUSINESS_ROW_COVER_SIZE} />;
  return <ErrorState error={error} onRetry={() => engine.sync()} />;
}

export function SavedList({ listName }: { listName: ListName }): ReactNode {
  const { isOnline } = useServices();
  const engine = useSyncEngine();
  const placesById = useStore(engine.placesStore, (state) => state.placesById);
  const places = useMemo(() => listPlaces(placesById, [listName]), [placesById, listName]);
  const refresh = (): Promise<void> => engine.refresh();

  useFocusEffect(
    useCallback(() => {
      if (isOnline.getValue()) void engine.sync();
    }, [engine, isOnline]),
  );

  if (places.length === 0) {
    return (
      <ScreenBody onRefresh={refresh}>
        <DroppedChangesNotice />
        <EmptyList listName={listName} />
      </ScreenBody>
    );
  }
  // The phone holds every place, so the list is a single page.
  const query = { data: places, error: undefined, isLoading: false, refresh, hasNextPage: false, loadNextPage() {} };
  return (
    <PagedList
      query={query}
      getKey={(place) => place.businessId}
      renderItem={(place) => <SavedRow place={place} listName={listName} />}
      notice={<SyncStatusNotice />}
      header={<DroppedChangesNotice />}
      empty={null}
    />
  );
}
