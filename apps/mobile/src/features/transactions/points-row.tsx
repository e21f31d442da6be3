import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format.ts';
import { DetailRow } from '../../ui/rows.tsx';
import { Text } from '../../ui/text.tsx';

export function PointsRow({ points }: { points: number }): ReactNode {
  return (
    <DetailRow label="Points">
      {points > 0 ? <Text variant="rowTitle" color="accent">{`+${formatCount(points)}`}</Text> : 'None'}
    </DetailRow>
  );
}
