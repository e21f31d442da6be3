import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { formatQuantity } from '../../ui/format.ts';
import { Tag } from '../../ui/tag.tsx';

export function PointsPreview({ points }: { points: number }): ReactNode {
  return points > 0 ? (
    <Tag tone="accent" icon={Sparkles} label={`You'll earn ${formatQuantity(points, 'point')}`} />
  ) : null;
}
