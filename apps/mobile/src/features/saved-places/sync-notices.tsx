import type { RejectionCode } from '@halal/contracts/saved-places';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../device/hooks.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { useSyncEngine, useUnsyncedChangeCount } from './hooks.ts';

const MAX_LISTED_DROP_COUNT = 3;

const DROP_TEXTS: Record<RejectionCode, (businessName: string) => string> = {
  business_not_found: (name) => `${name} is no longer listed, so your change wasn't saved.`,
  business_unavailable: (name) => `${name} is unavailable, so your change wasn't saved.`,
  visit_too_old: (name) => `Your visit to ${name} was over 7 days ago, so it wasn't counted.`,
};

export function DroppedChangesNotice(): ReactNode {
  const engine = useSyncEngine();
  const droppedChanges = useStore(engine.queueStore, (state) => state.droppedChanges);
  if (droppedChanges.length === 0) return null;

  const texts = [...new Set(droppedChanges.map(({ code, businessName }) => DROP_TEXTS[code](businessName)))];
  const lines = texts.slice(0, MAX_LISTED_DROP_COUNT);
  if (texts.length > lines.length) lines.push(`And ${formatQuantity(texts.length - lines.length, 'other change')}.`);
  return (
    <Banner
      tone="accent"
      icon={TriangleAlert}
      message={lines.join('\n')}
      actions={[{ label: 'Dismiss', onPress: () => engine.dismissDroppedChanges() }]}
    />
  );
}

/** Says why the list may differ from the user's other devices. */
export function SyncStatusNotice(): ReactNode {
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const changeCount = useUnsyncedChangeCount();
  const hasFailed = useStore(engine.placesStore, (state) => state.error !== undefined);
  const changesText = changeCount > 0 ? formatQuantity(changeCount, 'change') : 'Changes';

  if (!isOnline) return <Banner icon={CloudOff} message={`You're offline. ${changesText} will sync later.`} />;
  if (!hasFailed) return null;
  const consequence =
    changeCount > 0 ? `${changesText} will stay on this phone until we can.` : 'This may be out of date.';
  return (
    <ErrorBanner
      message={`We can't sync right now. ${consequence}`}
      actions={[{ label: 'Retry', onPress: () => engine.sync() }]}
    />
  );
}
