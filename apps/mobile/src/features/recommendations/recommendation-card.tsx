import type { Recommendation, RecommendationStatus } from '@halal/contracts/recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../ui/card.tsx';
import { formatDate } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Tag, type TagProps } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { BusinessCover } from '../businesses/business-cover.tsx';
import { BUSINESS_ROW_COVER_SIZE, BusinessRow } from '../businesses/business-row.tsx';
import { CATEGORY_STYLES } from '../businesses/categories.ts';

const STATUS_TAGS: Record<RecommendationStatus, TagProps> = {
  pending: { label: 'Pending', tone: 'accent', icon: Clock },
  accepted: { label: 'Accepted', tone: 'brand', icon: CircleCheck },
  duplicate: { label: 'Duplicate', tone: 'info', icon: Copy },
  rejected: { label: 'Not accepted', tone: 'danger', icon: CircleX },
};

function describeStatus({ status, name, business, decisionNote }: Recommendation): string {
  switch (status) {
    case 'pending':
      return "Our team is checking it. We'll let you know.";
    case 'accepted':
      return `Added thanks to you. You earned ${RECOMMENDATION_POINTS} points.`;
    case 'duplicate':
      return business
        ? `“${name}” matches this listing.`
        : "We already know this place, but it isn't listed right now.";
    case 'rejected':
      return decisionNote ?? "We couldn't list this place.";
  }
}

/** What the member entered, in the shape of a listing's row. */
function SubmittedPlace({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { id, name, category, address, photo } = recommendation;
  return (
    <Row gap={12} style={styles.place}>
      <BusinessCover
        business={{ id, name, category, cuisines: [], coverPhoto: photo }}
        height={BUSINESS_ROW_COVER_SIZE}
      />
      <Column gap={3} isFlexible style={styles.placeText}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {CATEGORY_STYLES[category].label}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {address ?? 'Pinned on the map'}
        </Text>
      </Column>
    </Row>
  );
}

export function RecommendationCard({ recommendation }: { recommendation: Recommendation }): ReactNode {
  const { status, business, createdAt } = recommendation;
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.header}>
        <Tag {...STATUS_TAGS[status]} />
        <Text variant="caption" color="textMuted">
          Sent {formatDate(createdAt)}
        </Text>
      </Row>
      {business ? <BusinessRow business={business} /> : <SubmittedPlace recommendation={recommendation} />}
      <Divider />
      <Text variant="caption" color="textMuted" style={styles.explanation}>
        {describeStatus(recommendation)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  header: { justifyContent: 'space-between' },
  place: { alignItems: 'flex-start', paddingVertical: 8 },
  placeText: { alignSelf: 'center' },
  explanation: { paddingTop: 6 },
});
