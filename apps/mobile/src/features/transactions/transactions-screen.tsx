import type { Transaction, TransactionType } from '@halal/contracts/transactions';
import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from '../../ui/choice-field.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatCount, formatDate } from '../../ui/format.ts';
import { Column } from '../../ui/layout.tsx';
import { MonthHeading } from '../../ui/month-heading.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { formatTransactionType, getPayeeName, STATUS_TAGS } from './descriptions.ts';
import { PayeeCover } from './payee-cover.tsx';
import { useTransactions } from './queries.ts';

const NO_BREAK_SPACE = '\u00A0';

const TYPE_CHOICES: Choice<TransactionType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'payment', label: 'Payments' },
  { value: 'donation', label: 'Donations' },
];

function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, status, amountMinor, currency, pointsAwarded, createdAt } = transaction;
  const isVoid = status === 'failed' || status === 'refunded';
  const amount = (
    <Column gap={3} style={styles.amount}>
      <Text variant="rowTitle" color={isVoid ? 'textMuted' : 'text'} isTabular style={isVoid && styles.voidAmount}>
        {formatMoney(amountMinor, currency)}
      </Text>
      {status !== 'succeeded' && <Tag {...STATUS_TAGS[status]} />}
      {status === 'succeeded' && pointsAwarded > 0 && (
        <Text variant="captionStrong" color="accent" isTabular>
          +{formatCount(pointsAwarded)} pts
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={<PayeeCover payee={transaction} size={48} />}
      title={getPayeeName(transaction)}
      subtitle={`${formatTransactionType(transaction)} · ${formatDate(createdAt).replaceAll(' ', NO_BREAK_SPACE)}`}
      trailing={amount}
      onPress={() => router.push(`/transactions/${id}`)}
    />
  );
}

function NoTransactions({ type }: { type: TransactionType | undefined }): ReactNode {
  const isDonation = type === 'donation';
  const action = isDonation
    ? { label: 'See causes', onPress: () => router.dismissTo('/give') }
    : { label: 'Scan to pay', onPress: () => router.push('/scan') };
  return (
    <EmptyState
      icon={ReceiptText}
      title={isDonation ? 'No donations yet' : 'No payments yet'}
      message="Each payment and donation appears here with its receipt."
      action={action}
    />
  );
}

export function TransactionsScreen(): ReactNode {
  const [type, setType] = useState<TransactionType>();
  const query = useTransactions(type);

  function renderTransaction(transaction: Transaction, index: number): ReactElement {
    return (
      <Column>
        <MonthHeading timestamp={transaction.createdAt} previousTimestamp={query.data?.[index - 1]?.createdAt} />
        <TransactionRow transaction={transaction} />
      </Column>
    );
  }

  return (
    <ScreenFrame title="Transactions">
      <PagedList
        query={query}
        getKey={(transaction) => transaction.id}
        renderItem={renderTransaction}
        header={<SegmentedControl choices={TYPE_CHOICES} value={type} onChange={setType} />}
        empty={<NoTransactions type={type} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
  voidAmount: { textDecorationLine: 'line-through' },
});
