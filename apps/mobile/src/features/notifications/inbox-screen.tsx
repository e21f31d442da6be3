import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useCurrentMinute } from '../../device/hooks.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { TextButton } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { formatUnreadCount } from './format.ts';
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

/** `newestId` is the newest notification on screen, so that a later arrival stays unread. */
function UnreadHeader({ newestId, unreadCount }: { newestId: string; unreadCount: number }): ReactNode {
  const scope = useUserScope();
  const markAll = useAction(() => markAllRead(scope, newestId));

  if (unreadCount === 0) return null;
  return (
    <>
      <Row isWrapping style={styles.header}>
        <Text variant="captionStrong" color="textMuted">
          {formatUnreadCount(unreadCount)} unread
        </Text>
        <TextButton label="Mark all as read" onPress={markAll.run} />
      </Row>
      <ErrorBanner message={markAll.errorText} />
    </>
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const unreadCount = useLatestNotifications().data?.unreadCount ?? 0;
  const now = useCurrentMinute();
  const newestId = inbox.data?.[0]?.id;

  return (
    <ScreenFrame title="Notifications">
      <PagedList
        query={inbox}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        header={newestId !== undefined && <UnreadHeader newestId={newestId} unreadCount={unreadCount} />}
        empty={<EmptyInbox />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', alignContent: 'center', minHeight: 44, paddingHorizontal: 4 },
});
