import type { BusinessSummary } from '@halal/contracts/businesses';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout.tsx';
import { Tag, type TagProps } from '../../ui/tag.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

const MUSLIM_OWNED_TAG: Required<TagProps> = { label: 'Muslim-owned', tone: 'info', icon: MoonStar };

export function getHalalTag(business: BusinessSummary): Required<TagProps> {
  if (business.halalStatus === 'certified') return { label: 'Certified', tone: 'brand', icon: BadgeCheck };
  if (business.halalStatus === 'muslimOwned') return MUSLIM_OWNED_TAG;
  if (business.isCertificateExpired) return { label: 'Certificate expired', tone: 'accent', icon: TriangleAlert };
  if (business.isDeclaredByOwner) return { label: 'Owner-declared', tone: 'neutral', icon: UserRoundCheck };
  return { label: 'Community-reported', tone: 'neutral', icon: Users };
}

export function HalalTags({ business }: { business: BusinessSummary }): ReactNode {
  const isLargeText = useIsLargeText();
  if (!business.isAvailable) {
    return (
      <Row>
        <Tag label="Unavailable" tone="danger" />
      </Row>
    );
  }
  // Beside the longer labels, a second one would not fit on the line. At large text it has a line of its own.
  const isIconOnly = business.halalStatus === 'declared' && !isLargeText;
  return (
    <Row gap={4} isWrapping>
      <Tag {...getHalalTag(business)} />
      {business.isMuslimOwned && business.halalStatus !== 'muslimOwned' && (
        <Tag {...MUSLIM_OWNED_TAG} isIconOnly={isIconOnly} />
      )}
    </Row>
  );
}
