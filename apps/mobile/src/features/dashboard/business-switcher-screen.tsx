import type { OwnedBusiness } from '@halal/contracts/dashboard';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Icon, IconBadge } from '../../ui/icon.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { BusinessCover } from '../businesses/business-cover.tsx';
import { selectBusiness, useOwnedBusinesses, useSelectedBusiness } from './owned-businesses.ts';

function describeBusiness(business: OwnedBusiness): string | undefined {
  if (business.status === 'suspended') return 'Suspended';
  return business.acceptsPayments ? (business.address ?? undefined) : 'Payments paused';
}

export function BusinessSwitcherScreen(): ReactNode {
  const scope = useUserScope();
  const query = useOwnedBusinesses();
  const selectedBusiness = useSelectedBusiness(query.data);

  function switchBusiness(businessId: string): void {
    selectBusiness(scope, businessId);
    goBack();
  }

  return (
    <Screen title="Your businesses" onRefresh={query.refresh}>
      <QueryView query={query}>
        {(businesses) => (
          <RowGroup>
            {businesses.map((business) => (
              <ListRow
                key={business.id}
                leading={<BusinessCover business={business} height={52} />}
                title={business.name}
                subtitle={describeBusiness(business)}
                trailing={business.id === selectedBusiness?.id && <Icon source={Check} color="brand" />}
                onPress={() => switchBusiness(business.id)}
              />
            ))}
            <ListRow
              leading={<IconBadge source={Plus} size={52} />}
              title="Add another business"
              onPress={() => router.push('/apply')}
            />
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
