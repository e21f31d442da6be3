import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/rows.tsx';

const LINKS = [
  { title: 'Transactions', icon: ReceiptText, path: '/transactions' },
  { title: 'Recommend a business', icon: MapPinPlus, path: '/recommend' },
  { title: 'My recommendations', icon: ListChecks, path: '/recommendations' },
  { title: 'List your business', icon: Store, path: '/apply' },
  { title: 'Send feedback', icon: MessageSquare, path: '/feedback' },
];

export function ProfileLinks(): ReactNode {
  return (
    <RowGroup>
      {LINKS.map(({ title, icon, path }) => (
        <ListRow key={path} title={title} icon={icon} onPress={() => router.push(path)} />
      ))}
    </RowGroup>
  );
}
