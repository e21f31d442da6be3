import type { PointsEntry } from '@halal/contracts/rewards';
import type { PointsReason } from '@halal/domain/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount, formatDate } from '../../ui/format.ts';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Text } from '../../ui/text.tsx';
import { REASON_STYLES } from './points-reasons.ts';

const REASONS_WITH_RECEIPT: PointsReason[] = ['payment', 'donation', 'refund'];

function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatCount(Math.abs(delta))}`;
}

export function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactNode {
  const { label, icon, tone } = REASON_STYLES[entry.reason];
  const openReceipt = (): void => router.push(`/transactions/${entry.referenceId}`);
  return (
    <ListRow
      title={entry.description}
      subtitle={`${label} · ${formatDate(entry.createdAt)}`}
      leading={<IconBadge source={icon} tone={tone} />}
      trailing={
        <Text variant="rowTitle" color={entry.delta > 0 ? 'brand' : 'textMuted'} isTabular>
          {formatDelta(entry.delta)}
        </Text>
      }
      onPress={REASONS_WITH_RECEIPT.includes(entry.reason) ? openReceipt : undefined}
    />
  );
}
