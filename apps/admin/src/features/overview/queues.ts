import { getQueues, MAX_QUEUE_COUNT, type Queues } from '@halal/contracts/admin-overview';
import { MINUTE_MS } from '@halal/domain/time';
import { useIdle } from '@mantine/hooks';
import { useQuery, type Query } from '../../api/use-query.ts';
import { formatNumber } from '../../ui/format.ts';

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export function useQueues(): Query<Queues> {
  // Each request renews the session, so polling from an unattended tab would keep it from ever expiring.
  const isIdle = useIdle(IDLE_TIMEOUT_MS);
  return useQuery(['queues'], getQueues, { refreshInterval: isIdle ? 0 : MINUTE_MS });
}

export function formatQueueCount(count: number): string {
  return count >= MAX_QUEUE_COUNT ? `${formatNumber(MAX_QUEUE_COUNT)}+` : formatNumber(count);
}
