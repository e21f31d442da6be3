import type { Application } from '@halal/contracts/applications';
import type { ReviewStatus } from '@halal/contracts/reviews';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { OutcomeHeading, type OutcomeHeadingProps } from '../../ui/outcome-heading.tsx';

const HEADINGS: Record<ReviewStatus | 'withdrawn', OutcomeHeadingProps> = {
  submitted: {
    icon: Send,
    tone: 'brand',
    title: 'Application sent',
    message: "Thank you. There's nothing more to do for now.",
  },
  inReview: {
    icon: FileSearch,
    tone: 'accent',
    title: "We're checking it",
    message: 'Our team is going through your documents.',
  },
  approved: {
    icon: BadgeCheck,
    tone: 'brand',
    title: "You're listed",
    message: 'Next, put your QR code on the counter.',
  },
  rejected: {
    icon: PencilLine,
    tone: 'accent',
    title: 'Not approved yet',
    message: 'Read our note, then send it again.',
  },
  withdrawn: {
    icon: Undo2,
    tone: 'neutral',
    title: 'Application withdrawn',
    message: 'Its documents and bank details are erased.',
  },
};

export function StatusHeading({ application }: { application: Application }): ReactNode {
  return <OutcomeHeading {...HEADINGS[application.isWithdrawn ? 'withdrawn' : application.status]} />;
}
