import type { PointsReason } from '@halal/domain/points';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconSource } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export const REASON_STYLES: Record<PointsReason, { label: string; icon: IconSource; tone: Tone }> = {
  visit: { label: 'Visit', icon: CircleCheck, tone: 'brand' },
  payment: { label: 'Payment', icon: ScanLine, tone: 'info' },
  donation: { label: 'Donation', icon: HandHeart, tone: 'accent' },
  recommendationApproved: { label: 'Accepted recommendation', icon: MapPinPlus, tone: 'brand' },
  refund: { label: 'Refund', icon: Undo2, tone: 'neutral' },
};
