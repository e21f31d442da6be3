import type { Application } from '@halal/contracts/applications';
import type { ReviewStatus } from '@halal/contracts/reviews';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Star } from '../../ui/star.tsx';
import { Text } from '../../ui/text.tsx';
import { TONE_COLORS, useColors, type Tone } from '../../ui/theme.ts';

const HEADINGS: Record<ReviewStatus | 'withdrawn', { icon: IconSource; tone: Tone; title: string; message: string }> = {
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
    message: "We've erased its documents and bank details.",
  },
};

export function StatusHeading({ application }: { application: Application }): ReactNode {
  const { icon, tone, title, message } = HEADINGS[application.isWithdrawn ? 'withdrawn' : application.status];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column gap={6} style={styles.heading}>
      <Star size={96} color={useColors()[background]}>
        <Icon source={icon} size={34} color={foreground} />
      </Star>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', paddingVertical: 8 } });
