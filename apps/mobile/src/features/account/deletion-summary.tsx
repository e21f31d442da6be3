import type { User } from '@halal/contracts/auth';
import Award from 'lucide-react-native/icons/award';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { RowSection } from '../../ui/row-section.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { ExportRow } from './export-row.tsx';

export function DeletionSummary({ user }: { user: User }): ReactNode {
  const isOwner = user.roles.includes('owner');
  const deletedItems = [
    { icon: UserRound, title: 'Your name and e-mail address' },
    { icon: Bookmark, title: 'Saved places and visits' },
    {
      icon: Award,
      title:
        user.pointsBalance > 0 ? `Your badges and ${formatQuantity(user.pointsBalance, 'point')}` : 'Points and badges',
    },
    { icon: MessageSquareText, title: 'Recommendations, feedback, applications and their files' },
  ];

  return (
    <>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message="This can't be undone. We'll e-mail you a code to confirm it's you."
      />
      <RowSection title="Deleted for good">
        {deletedItems.map(({ icon, title }) => (
          <ListRow key={title} title={title} leading={<Icon source={icon} color="danger" />} />
        ))}
      </RowSection>
      <RowSection title="Kept, without your name">
        <ListRow
          icon={ReceiptText}
          title="Payment and donation amounts"
          subtitle="For our accounts. Your receipts are gone."
        />
        <ListRow
          icon={Store}
          title={isOwner ? 'Your listings and their photos' : 'Places you helped to list'}
          subtitle={
            isOwner
              ? 'They stop taking payments, and their deals are removed.'
              : 'They stay in the directory with their photos.'
          }
        />
        {isOwner && (
          <ListRow
            icon={Landmark}
            title="Payouts you're still owed"
            subtitle="We pay them, then erase your bank details."
          />
        )}
      </RowSection>
      <RowSection title="Before you go">
        <ExportRow />
      </RowSection>
    </>
  );
}
