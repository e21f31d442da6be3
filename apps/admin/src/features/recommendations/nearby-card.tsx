import { markRecommendationDuplicate, type AdminRecommendationDetail } from '@halal/contracts/admin-recommendations';
import type { BusinessSummary } from '@halal/contracts/businesses';
import { Anchor, Badge, Box, Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { openConfirmation } from '../../ui/dialogs.tsx';
import { Card, CardRow } from '../../ui/page.tsx';
import { MapLink } from '../businesses/business-facts.tsx';
import { BusinessPicker } from '../businesses/business-picker.tsx';
import { PositionPlot } from './position-plot.tsx';

export function NearbyCard({ recommendation }: { recommendation: AdminRecommendationDetail }): ReactNode {
  const { id, name, nearbyBusinesses, decidedAt } = recommendation;

  function confirmDuplicate(business: BusinessSummary): void {
    openConfirmation({
      title: 'Mark as a duplicate?',
      message: `The member is told that ${name} is already known as ${business.name}, and earns no points.`,
      confirmLabel: 'Mark duplicate',
      successMessage: 'Marked as a duplicate.',
      action: (client) => markRecommendationDuplicate(client, id, business.id),
    });
  }

  return (
    <Card
      title="Listings nearby"
      description="Rings of 100 m around the recommended position"
      actions={<MapLink {...recommendation} />}
      isFlush
    >
      <PositionPlot recommendation={recommendation} />
      {nearbyBusinesses.length === 0 && <CardRow c="dimmed">There is no listing within 300 m.</CardRow>}
      {nearbyBusinesses.map((business, index) => (
        <CardRow key={business.id}>
          <Badge variant="filled" color={business.isSimilar ? 'accent' : 'neutral'} px={0} w={22}>
            {index + 1}
          </Badge>
          <Box flex={1} miw={0}>
            <Anchor component={Link} to={`/businesses/${business.id}`}>
              {business.name}
            </Anchor>
            <Text size="xs" c="dimmed">
              {[`${Math.round(business.distanceMeters)} m away`, business.address].filter(Boolean).join(' · ')}
            </Text>
            {business.isSimilar && (
              <Badge color="accent" mt={4}>
                Similar name
              </Badge>
            )}
          </Box>
          {!decidedAt && (
            <Button
              variant="default"
              size="xs"
              flex="none"
              aria-label={`Same place as ${business.name}`}
              onClick={() => confirmDuplicate(business)}
            >
              Same place
            </Button>
          )}
        </CardRow>
      ))}
      {!decidedAt && (
        <CardRow grow>
          <BusinessPicker label="Find another duplicate by name" excludedIds={[]} onPick={confirmDuplicate} />
        </CardRow>
      )}
    </Card>
  );
}
