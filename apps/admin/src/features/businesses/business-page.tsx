import { getAdminBusiness, type AdminBusiness } from '@halal/contracts/admin-businesses';
import { getThumbnailPath } from '@halal/contracts/uploads';
import { Anchor, Group, Image, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useRouteRecord } from '../../api/use-query.ts';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { formatDate, formatDateTime } from '../../ui/format.ts';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DealsCard } from '../deals/deals-card.tsx';
import { OpenReportsCard } from '../feedback/open-reports-card.tsx';
import { BusinessActions, FlagAlert } from './business-actions.tsx';
import { BusinessFacts, MapLink } from './business-facts.tsx';
import { BUSINESS_STATUS_STYLES, CATEGORY_STYLES, describeHalalStatus } from './labels.ts';

const PARENT_PAGE = { label: 'Businesses', to: '/businesses' };

function PhotosCard({ photos }: Pick<AdminBusiness, 'photos'>): ReactNode {
  if (photos.length === 0) return null;
  return (
    <Card title="Photos">
      <SimpleGrid cols={Math.min(photos.length, 3)} spacing="xs">
        {photos.map((path, index) => (
          <a key={path} href={path} target="_blank" rel="noreferrer">
            <Image
              src={photos.length > 1 ? getThumbnailPath(path) : path}
              alt={`Photo ${index + 1}`}
              radius="md"
              style={{ aspectRatio: 1.5 }}
            />
          </a>
        ))}
      </SimpleGrid>
    </Card>
  );
}

function RecordCard({ business }: { business: AdminBusiness }): ReactNode {
  return (
    <Card title="Record">
      <FactList>
        <Fact label="Owner">{business.ownerEmail ?? 'Unclaimed'}</Fact>
        <Fact label="Payments">{business.acceptsPayments ? 'Switched on' : 'Switched off'}</Fact>
        <Fact label="Time zone">{business.timeZone}</Fact>
        <Fact label="Last checked">{business.checkedOn && formatDate(business.checkedOn)}</Fact>
        <Fact label="Source">{business.sourceAttribution}</Fact>
        <Fact label="Added">{formatDateTime(business.createdAt)}</Fact>
        <Fact label="See also">
          <Group gap="md">
            <Anchor component={Link} to={`/audit?search=${business.id}`}>
              History
            </Anchor>
            <Anchor component={Link} to={`/settlements?status=all&businessId=${business.id}`}>
              Settlements
            </Anchor>
          </Group>
        </Fact>
      </FactList>
    </Card>
  );
}

export function BusinessPage(): ReactNode {
  return (
    <RecordView query={useRouteRecord('business', getAdminBusiness)} title="Business" parent={PARENT_PAGE}>
      {(business) => (
        <Page
          title={business.name}
          description={`${CATEGORY_STYLES[business.category].label} · ${describeHalalStatus(business)}`}
          parent={PARENT_PAGE}
          badge={<StatusBadge {...BUSINESS_STATUS_STYLES[business.status]} />}
          actions={<BusinessActions business={business} />}
        >
          <FlagAlert business={business} />
          <Columns
            main={
              <>
                {business.openReportCount > 0 && <OpenReportsCard businessId={business.id} />}
                <Card title="Details" actions={<MapLink {...business} />}>
                  <BusinessFacts values={business} />
                </Card>
                <DealsCard businessId={business.id} />
              </>
            }
            side={
              <>
                <PhotosCard photos={business.photos} />
                <RecordCard business={business} />
              </>
            }
          />
        </Page>
      )}
    </RecordView>
  );
}
