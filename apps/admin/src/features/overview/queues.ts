import { getQueues, MAX_QUEUE_COUNT, type Queues } from '@halal/contracts/admin-overview';
import { MINUTE_MS } from '@halal/domain/time';
import { useQuery, type Query } from '../../api/use-query.ts';
import { formatNumber } from '../../ui/format.ts';

export function useQueues(): Query<Queues> {
  return useQuery(['queues'], getQueues, { refreshInterval: MINUTE_MS });
}

export function formatQueueCount(count: number): string {
  return count >= MAX_QUEUE_COUNT ? `${formatNumber(MAX_QUEUE_COUNT)}+` : formatNumber(count);
}
