import type { PayoutTerms } from '@halal/contracts/settlements';
import { formatFeeRate } from '@halal/domain/settlements';
import { router, useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { usePayoutTerms, useSettlements } from './queries.ts';
import { SettlementCard } from './settlement-card.tsx';
import { SettlementHero } from './settlement-hero.tsx';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={108} radius={RADIUS.card} />
    <SkeletonBlock height={108} radius={RADIUS.card} />
    <SkeletonBlock height={108} radius={RADIUS.card} />
  </Skeleton>
);

function PayoutTermsCard({
  businessId,
  terms: { payoutAccount, feeBasisPoints },
}: {
  businessId: string;
  terms: PayoutTerms;
}): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon={Landmark}
        title={payoutAccount ? `Paid to ${payoutAccount.maskedAccountNumber}` : 'Add a payout account'}
        subtitle={payoutAccount?.accountHolder ?? 'We need it to send your money'}
        onPress={() => router.push(`/owner/${businessId}/listing/payout`)}
      />
      <ListRow
        icon={Percent}
        title={`${formatFeeRate(feeBasisPoints)} fee per payment`}
        subtitle="Returned to you when you refund"
      />
    </RowGroup>
  );
}

export function SettlementsScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const query = useSettlements(businessId);
  const termsQuery = usePayoutTerms(businessId);
  const latest = query.data?.[0];

  const header = (
    <>
      {latest?.status === 'open' && (
        <SettlementHero title={latest.netMinor < 0 ? 'Balance' : 'Next payout so far'} settlement={latest} />
      )}
      {termsQuery.data && <PayoutTermsCard businessId={businessId} terms={termsQuery.data} />}
      {latest && <SectionHeader title="Weeks" />}
    </>
  );
  const empty = (
    <EmptyState
      icon={Landmark}
      title="No settlements yet"
      message="Your first payment opens one. Each week closes on Monday and is paid to your bank."
      action={{ label: 'Show QR code', onPress: () => router.push(`/owner/${businessId}/qr`) }}
    />
  );

  return (
    <ScreenFrame title="Settlements">
      <PagedList
        query={{ ...query, refresh: () => Promise.all([query.refresh(), termsQuery.refresh()]) }}
        header={header}
        empty={empty}
        skeleton={SKELETON}
        getKey={(settlement) => settlement.id}
        renderItem={(settlement) => <SettlementCard settlement={settlement} />}
      />
    </ScreenFrame>
  );
}
