import type { Settlement } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { DetailRow } from '../../ui/rows.tsx';
import { Text } from '../../ui/text.tsx';
import { formatDeduction } from '../transactions/descriptions.ts';
import { SettlementHero } from './settlement-hero.tsx';

export function SettlementSummary({ settlement }: { settlement: Settlement }): ReactNode {
  const { grossMinor, refundedMinor, feeMinor, netMinor, paymentCount, refundCount, currency } = settlement;
  return (
    <>
      <SettlementHero title={settlement.businessName} settlement={settlement} />
      {settlement.failureReason && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={settlement.failureReason}
          actions={[
            {
              label: 'Check payout details',
              onPress: () => router.push(`/owner/${settlement.businessId}/listing/payout`),
            },
          ]}
        />
      )}
      <RowGroup>
        <DetailRow label={formatQuantity(paymentCount, 'payment')}>
          {formatMoney(grossMinor + refundedMinor, currency)}
        </DetailRow>
        {refundCount > 0 && (
          <DetailRow label={formatQuantity(refundCount, 'refund')}>
            {formatDeduction(refundedMinor, currency)}
          </DetailRow>
        )}
        <DetailRow label={feeMinor < 0 ? 'Fees returned' : 'Fees'}>{formatDeduction(feeMinor, currency)}</DetailRow>
        <DetailRow label="Net">
          <Text variant="section" isTabular>
            {formatMoney(netMinor, currency)}
          </Text>
        </DetailRow>
        {settlement.bankReference && <DetailRow label="Bank reference">{settlement.bankReference}</DetailRow>}
      </RowGroup>
    </>
  );
}
