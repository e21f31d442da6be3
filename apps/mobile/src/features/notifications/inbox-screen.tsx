import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useCurrentMinute } from '../../device/hooks.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { NotificationRow } from './notification-row.tsx';
import { markAllRead, useInbox, useLatestNotifications } from './queries.ts';

function EmptyInbox(): ReactNode {
  return (
    <EmptyState
      icon={Bell}
      title="Nothing yet"
      message="Payments, badges and deals from your favorite places will show up here."
      action={{ label: 'Discover places', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function InboxScreen(): ReactNode {
  const scope = useUserScope();
  const inbox = useInbox();
  const now = useCurrentMinute();
  const unreadCount = useLatestNotifications().data?.unreadCount ?? 0;
  const newestId = inbox.data?.[0]?.id;
  const markAll = useAction((throughId: string) => markAllRead(scope, throughId));

  const markAllButton = unreadCount > 0 && newestId !== undefined && (
    <IconButton
      icon={CheckCheck}
      color="brand"
      accessibilityLabel="Mark all as read"
      isDisabled={markAll.isRunning}
      onPress={() => markAll.run(newestId)}
    />
  );
  return (
    <ScreenFrame title="Notifications" actions={markAllButton}>
      <PagedList
        query={inbox}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        header={<ErrorBanner message={markAll.errorText} />}
        empty={<EmptyInbox />}
      />
    </ScreenFrame>
  );
}
