import type { OwnedBusiness } from '@halal/contracts/dashboard';
import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../device/hooks.ts';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { Banner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/button.tsx';
import { QueryPlaceholder, StaleNotice } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { AvailabilityNotice } from '../merchant-codes/availability-notice.tsx';
import { NewPaymentsCard } from '../received-payments/new-payments-card.tsx';
import { useLiveDashboard } from '../received-payments/use-live-dashboard.ts';
import { useOwnedBusinesses, useSelectedBusiness } from './owned-businesses.ts';
import { TodayCard } from './today-card.tsx';
import { TodaysPayments } from './todays-payments.tsx';

const OVERLINE = 'Business dashboard';

function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={210} radius={RADIUS.card} />
      <SkeletonBlock height={66} radius={RADIUS.input} />
      <SkeletonBlock width="50%" height={22} />
      <SkeletonBlock height={180} radius={RADIUS.card} />
    </Skeleton>
  );
}

function FailedPayoutNotice({ settlementId }: { settlementId: string }): ReactNode {
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message="A payout didn't reach your bank. The money is still yours."
      actions={[{ label: 'See what happened', onPress: () => router.push(`/settlements/${settlementId}`) }]}
    />
  );
}

function BusinessTiles({ businessId }: { businessId: string }): ReactNode {
  return (
    <ActionTileRow>
      <ActionTile label="QR code" icon={QrCode} onPress={() => router.push(`/owner/${businessId}/qr`)} />
      <ActionTile label="Deals" icon={TicketPercent} onPress={() => router.push(`/owner/${businessId}/deals`)} />
      <ActionTile label="Settlements" icon={Landmark} onPress={() => router.push(`/owner/${businessId}/settlements`)} />
      <ActionTile label="Listing" icon={Pencil} onPress={() => router.push(`/owner/${businessId}/listing`)} />
    </ActionTileRow>
  );
}

function BusinessDashboard({ business, canSwitch }: { business: OwnedBusiness; canSwitch: boolean }): ReactNode {
  const { query, newPayments, dismissNewPayments } = useLiveDashboard(business.id);
  const isOnline = useIsOnline();
  const dashboard = query.data;
  const switchButton = (
    <IconButton
      icon={ChevronsUpDown}
      accessibilityLabel="Switch business"
      onPress={() => router.push('/owner/businesses')}
    />
  );

  return (
    <Screen
      overline={OVERLINE}
      title={(dashboard?.business ?? business).name}
      actions={canSwitch && switchButton}
      onRefresh={query.refresh}
    >
      <StaleNotice query={query} />
      {dashboard && <AvailabilityNotice business={dashboard.business} />}
      {dashboard?.failedSettlementId && <FailedPayoutNotice settlementId={dashboard.failedSettlementId} />}
      {newPayments.length > 0 && <NewPaymentsCard payments={newPayments} onDismiss={dismissNewPayments} />}
      {dashboard && <TodayCard dashboard={dashboard} isLive={isOnline && !query.error} />}
      {/* The tiles need no response: the QR code opens without a connection. */}
      {(dashboard !== undefined || query.error !== undefined) && <BusinessTiles businessId={business.id} />}
      {dashboard ? (
        <TodaysPayments dashboard={dashboard} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<DashboardSkeleton />} />
      )}
    </Screen>
  );
}

export function DashboardScreen(): ReactNode {
  const query = useOwnedBusinesses();
  const businesses = query.data ?? [];
  const business = useSelectedBusiness(businesses);
  if (business) return <BusinessDashboard key={business.id} business={business} canSwitch={businesses.length > 1} />;

  return (
    <Screen overline={OVERLINE} title="Your business">
      <QueryPlaceholder query={query} skeleton={<DashboardSkeleton />} />
    </Screen>
  );
}
