import { listingChangeKindSchema, type Listing } from '@halal/contracts/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner.tsx';
import { TextButton } from '../../ui/button.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { Column } from '../../ui/layout.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { BUSINESS_ROW_COVER_SIZE, BusinessRow, openBusiness } from '../businesses/business-row.tsx';
import { ChangeCard, summarizeReviewedValues } from './change-card.tsx';
import { summarizeHours } from './hours/format-hours.ts';
import { useRouteListing } from './queries.ts';
import { SECTION_HEADINGS, type SectionName } from './sections.ts';
import { summarizeContact } from './summaries.ts';

function SectionGroup({ title, note, children }: { title: string; note: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={12}>
      <Column gap={2}>
        <SectionHeader title={title} />
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      </Column>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

function ListingOverview({ listing: { business, maskedPayoutAccount, changes } }: { listing: Listing }): ReactNode {
  const openSection = (section: SectionName): void => router.push(`/owner/${business.id}/listing/${section}`);
  const renderSectionRow = (section: SectionName, summary: string): ReactNode => (
    <ListRow key={section} {...SECTION_HEADINGS[section]} subtitle={summary} onPress={() => openSection(section)} />
  );
  const photoCount = business.photos.length;

  return (
    <>
      {business.isAvailable ? (
        <Card style={styles.preview}>
          <BusinessRow business={business} />
        </Card>
      ) : (
        <Banner tone="danger" message="This listing is suspended, so customers can't see it. You can still edit it." />
      )}
      {business.isCertificateExpired && (
        <Banner
          tone="accent"
          message="Your halal certificate has expired. Send us the new one to show as certified again."
          actions={[{ label: 'Update certificate', onPress: () => openSection('halal') }]}
        />
      )}
      {changes.map((change) => (
        <ChangeCard key={change.id} change={change} onEdit={() => openSection(change.kind)} />
      ))}
      <SectionGroup title="Day to day" note="These changes take effect at once.">
        {renderSectionRow('photos', photoCount > 0 ? formatQuantity(photoCount, 'photo') : 'Add your first photo')}
        {renderSectionRow('hours', summarizeHours(business.hours))}
        {renderSectionRow('contact', summarizeContact(business) || 'Add a phone number')}
      </SectionGroup>
      <SectionGroup title="Checked by our team" note="These take effect once we approve them.">
        {listingChangeKindSchema.options.map((kind) =>
          renderSectionRow(kind, summarizeReviewedValues(kind, { ...business, maskedPayoutAccount })),
        )}
      </SectionGroup>
    </>
  );
}

function ListingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow imageSize={BUSINESS_ROW_COVER_SIZE} />
      </Card>
      <SkeletonBlock width="40%" height={22} />
      <Card>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}

export function ListingScreen(): ReactNode {
  const query = useRouteListing();
  const business = query.data?.business;
  const previewButton = business?.isAvailable && (
    <TextButton label="Preview" onPress={() => openBusiness(business.id)} />
  );
  return (
    <Screen title="Your listing" actions={previewButton} onRefresh={query.refresh}>
      <QueryView query={query} skeleton={<ListingSkeleton />}>
        {(listing) => <ListingOverview listing={listing} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { paddingVertical: 4, paddingHorizontal: 12 } });
