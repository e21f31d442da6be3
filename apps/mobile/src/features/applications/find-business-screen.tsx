import type { BusinessSummary } from '@halal/contracts/businesses';
import { getBusinessDetail, MAX_SEARCH_LENGTH } from '@halal/contracts/discover';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { ScreenBody, ScreenFrame } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { ListSkeleton } from '../../ui/skeleton.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { BUSINESS_ROW_COVER_SIZE, BusinessRow } from '../businesses/business-row.tsx';
import { createClaimDraft, createNewBusinessDraft, replaceDraft, type ApplicationDraft } from './draft-store.ts';
import { useClaimSearch } from './queries.ts';

export function FindBusinessScreen(): ReactNode {
  const scope = useUserScope();
  const [text, setText] = useState('');
  const [ownedListing, setOwnedListing] = useState<BusinessSummary | null>(null);
  const searchText = useDebouncedValue(text.trim());
  const query = useClaimSearch(searchText);

  function startDraft(draft: ApplicationDraft): void {
    replaceDraft(scope, draft);
    router.replace('/apply/review');
  }
  const startNewBusiness = (): void => startDraft(createNewBusinessDraft(text.trim()));

  const claim = useAction(async (businessId: string) => {
    const business = await getBusinessDetail(scope.client, businessId);
    if (business.hasOwner) setOwnedListing(business);
    else startDraft(createClaimDraft(business));
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setOwnedListing(null);
  }

  const newBusinessRow = (
    <RowGroup>
      <ListRow
        title="Add a new business"
        subtitle="If yours isn't listed yet"
        leading={<IconBadge source={Plus} size={36} />}
        onPress={startNewBusiness}
      />
    </RowGroup>
  );

  return (
    <ScreenFrame title="Find your business">
      <Column gap={12} style={styles.search}>
        <SearchField
          placeholder="Business name"
          value={text}
          onChange={changeText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
        <ErrorBanner message={claim.errorText} />
        {ownedListing && (
          <Banner
            tone="accent"
            message={`Someone already manages ${ownedListing.name}.`}
            actions={[
              { label: "That's a mistake", onPress: () => router.push(`/feedback?businessId=${ownedListing.id}`) },
            ]}
          />
        )}
      </Column>
      {searchText ? (
        <PagedList
          query={query}
          getKey={(business) => business.id}
          renderItem={(business) => (
            <BusinessRow
              business={business}
              note={business.address ?? undefined}
              onPress={() => void claim.run(business.id)}
            />
          )}
          header={<Column style={styles.listHeader}>{newBusinessRow}</Column>}
          skeleton={<ListSkeleton imageSize={BUSINESS_ROW_COVER_SIZE} />}
          empty={<EmptyState icon={Store} title="Not listed yet" message="Add it as a new business above." />}
        />
      ) : (
        <ScreenBody>
          {newBusinessRow}
          <EmptyState
            icon={Search}
            title="You may be listed already"
            message="Search by name and claim your listing, so everyone who saved it still has it."
          />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  // As `ScreenBody` has, so that the row stays in place when the results appear.
  listHeader: { paddingTop: 4 },
});
