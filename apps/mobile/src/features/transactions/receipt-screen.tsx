import type { Transaction } from '@halal/contracts/transactions';
import { formatMoney } from '@halal/domain/money';
import { router, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useCurrentMinute } from '../../device/hooks.ts';
import { useServices } from '../../device/services.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Column } from '../../ui/layout.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { DetailRow, ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { openBusiness } from '../businesses/business-row.tsx';
import { acknowledgeTransaction } from './attempts.ts';
import { ConfirmationCode } from './confirmation-code.tsx';
import {
  explainStatus,
  formatReceiptText,
  formatTransactionType,
  getPayeeName,
  getTransactionTime,
  STATUS_TAGS,
} from './descriptions.ts';
import { PayeeCover } from './payee-cover.tsx';
import { PointsRow } from './points-row.tsx';
import { useTransaction } from './queries.ts';
import { ReceiptSkeleton } from './receipt-skeleton.tsx';

function Receipt({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, status, amountMinor, currency, business, cause, confirmationCode, pointsAwarded } = transaction;
  const explanation = explainStatus(transaction);
  const now = useCurrentMinute();
  const scope = useUserScope();
  useEffect(() => acknowledgeTransaction(scope, transaction), [scope, transaction]);

  return (
    <>
      <Column gap={6} style={styles.summary}>
        <PayeeCover payee={transaction} size={64} />
        <Text variant="rowTitle" isCentered>
          {getPayeeName(transaction)}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amountMinor, currency)}
        </Text>
        <Tag {...STATUS_TAGS[status]} />
      </Column>
      {explanation !== null && <Banner tone={STATUS_TAGS[status].tone} message={explanation} />}
      <RowGroup>
        {confirmationCode && status === 'succeeded' && (
          <DetailRow label="Confirmation code">
            <ConfirmationCode code={confirmationCode} />
          </DetailRow>
        )}
        <DetailRow label="Type">{formatTransactionType(transaction)}</DetailRow>
        <DetailRow label="When">{formatDateTime(getTransactionTime(transaction), now)}</DetailRow>
        {status === 'succeeded' && pointsAwarded > 0 && <PointsRow points={pointsAwarded} />}
        <Column gap={2} style={styles.reference}>
          <Text color="textMuted">Reference</Text>
          <Text variant="captionStrong" selectable>
            {id}
          </Text>
        </Column>
      </RowGroup>
      <RowGroup>
        {business?.isAvailable && (
          <ListRow
            icon={Store}
            title="View business"
            subtitle={business.address ?? undefined}
            onPress={() => openBusiness(business.id)}
          />
        )}
        {business?.isAvailable === false && (
          <ListRow icon={Store} title="Unavailable" subtitle="This business is no longer listed." />
        )}
        {cause && <ListRow icon={HandHeart} title="View cause" onPress={() => router.push(`/causes/${cause.id}`)} />}
      </RowGroup>
    </>
  );
}

function ReceiptActions({ transaction }: { transaction: Transaction }): ReactNode {
  const { links, sharing } = useServices();
  const { checkoutUrl } = transaction;
  return (
    <>
      {checkoutUrl && (
        <Button label="Finish paying" icon={ExternalLink} onPress={() => links.openBrowser(checkoutUrl)} />
      )}
      <Button
        label="Share receipt"
        icon={Share}
        variant="secondary"
        onPress={() => sharing.shareText(formatReceiptText(transaction))}
      />
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const query = useTransaction(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title="Receipt"
      onRefresh={query.refresh}
      footer={query.data && <ReceiptActions transaction={query.data} />}
    >
      <QueryView query={query} skeleton={<ReceiptSkeleton />}>
        {(transaction) => <Receipt transaction={transaction} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: 4 },
  reference: { paddingVertical: 14 },
});
