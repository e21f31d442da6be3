import type { BusinessDetail } from '@halal/contracts/discover';
import { formatCuisine } from '@halal/domain/cuisines';
import { getLocalDate } from '@halal/domain/time';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../../device/hooks.ts';
import { useServices } from '../../../device/services.ts';
import { ActionTile, ActionTileRow } from '../../../ui/action-tile.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { RowGroup } from '../../../ui/card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/rows.tsx';
import { Text } from '../../../ui/text.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { BusinessFacts } from '../../businesses/business-facts.tsx';
import { CATEGORY_STYLES } from '../../businesses/categories.ts';
import { PlaceActions } from '../../saved-places/place-actions.tsx';
import { formatDealEnd } from '../format-deal-end.ts';
import { useDistanceMeters } from '../origin.ts';
import { DealPanel } from './deal-panel.tsx';
import { HalalPanel } from './halal-panel.tsx';
import { HoursPanel } from './hours-panel.tsx';

/** Such as "Restaurant · Turkish, Grill". */
function formatFullKind({ category, cuisines }: BusinessDetail): string {
  const { label } = CATEGORY_STYLES[category];
  return cuisines.length > 0 ? `${label} · ${cuisines.map(formatCuisine).join(', ')}` : label;
}

export function DetailContent({ business }: { business: BusinessDetail }): ReactNode {
  const services = useServices();
  const { links } = services;
  const { address, phone, website, timeZone } = business;
  const distanceMeters = useDistanceMeters(business);
  const now = useCurrentMinute();
  const today = getLocalDate(now, timeZone);

  const reportMissingApp = (): void => showToast(services, 'No app on this phone can open that.');
  const openDirections = (): Promise<void> => links.openDirections(business).catch(reportMissingApp);
  const callBusiness = (): Promise<void> =>
    links.openUrl(`tel:${phone?.replace(/[^\d+]/g, '')}`).catch(reportMissingApp);

  return (
    <>
      <Column gap={4}>
        <Text variant="title" role="heading">
          {business.name}
        </Text>
        <BusinessFacts
          business={business}
          kind={formatFullKind(business)}
          distanceMeters={distanceMeters}
          isDetailed
          isLarge
        />
      </Column>
      {!business.isAvailable && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message="This place is unavailable: it's no longer listed in the directory."
        />
      )}
      {business.isAvailable && (
        <>
          <ActionTileRow>
            <ActionTile label="Directions" icon={Navigation} onPress={openDirections} />
            {phone && <ActionTile label="Call" icon={Phone} onPress={callBusiness} />}
            <PlaceActions business={business} />
          </ActionTileRow>
          <HalalPanel business={business} />
        </>
      )}
      {business.deals
        .filter((deal) => deal.endsOn >= today)
        .map((deal) => (
          <DealPanel key={deal.id} deal={deal} endText={formatDealEnd(deal.endsOn, timeZone, now)} />
        ))}
      <RowGroup>
        <ListRow icon={MapPin} title={address ?? 'Show on a map'} onPress={openDirections} />
        {phone && <ListRow icon={Phone} title={phone} onPress={callBusiness} />}
        {website && (
          <ListRow
            icon={Globe}
            title={new URL(website).hostname}
            onPress={() => links.openBrowser(website).catch(reportMissingApp)}
          />
        )}
      </RowGroup>
      {business.isAvailable && <HoursPanel hours={business.hours} today={today} />}
    </>
  );
}
