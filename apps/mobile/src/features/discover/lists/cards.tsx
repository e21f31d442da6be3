import type { CuratedListPreview, LimitedTimeDeal, NearbyBusiness } from '@halal/contracts/discover';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCurrentMinute } from '../../../device/hooks.ts';
import { Card, HeroCard } from '../../../ui/card.tsx';
import { formatDistance } from '../../../ui/format.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SCREEN_PADDING } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useIsLargeText } from '../../../ui/use-is-large-text.ts';
import { BusinessCover } from '../../businesses/business-cover.tsx';
import { BusinessFacts } from '../../businesses/business-facts.tsx';
import { openBusiness } from '../../businesses/business-row.tsx';
import { getHalalTag } from '../../businesses/halal-tags.tsx';
import { FavoriteButton } from '../../saved-places/favorite-button.tsx';
import { formatDealEnd } from '../format-deal-end.ts';
import { useDistanceMeters } from '../origin.ts';

export const TRENDING_COVER_SIZE = { width: 228, height: 142 };
const CURATED_CARD_WIDTH = 196;
const NEXT_CARD_CLEARANCE = 32;

/** A carousel's card widens with the text size, and still leaves the edge of the next card in view. */
export function useCardWidth(normalWidth: number): number {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return Math.min(normalWidth * Math.max(1, fontScale), windowWidth - SCREEN_PADDING - NEXT_CARD_CLEARANCE);
}

export function TrendingCard({ business, rank }: { business: NearbyBusiness; rank: number }): ReactNode {
  const distanceMeters = useDistanceMeters(business);
  const width = useCardWidth(TRENDING_COVER_SIZE.width);
  return (
    <View style={{ width }}>
      <Touchable onPress={() => openBusiness(business.id)}>
        <View>
          <BusinessCover business={business} width={width} height={TRENDING_COVER_SIZE.height} radius={RADIUS.card} />
          <Column style={styles.coverTags}>
            <Tag label={`No. ${rank}`} icon={Flame} tone="accent" />
            <Tag {...getHalalTag(business)} />
          </Column>
        </View>
        <Text variant="rowTitle" numberOfLines={1} style={styles.trendingName}>
          {business.name}
        </Text>
        <BusinessFacts business={business} distanceMeters={distanceMeters} />
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton business={business} variant="floating" />
      </View>
    </View>
  );
}

export function DealCard({ deal, width }: { deal: LimitedTimeDeal; width?: number }): ReactNode {
  const { business } = deal;
  const distanceMeters = useDistanceMeters(business);
  const now = useCurrentMinute();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => openBusiness(business.id)} style={{ width }}>
      <Card tone="accent" style={styles.deal}>
        {!isLargeText && (
          <BusinessCover business={{ ...business, coverPhoto: deal.photo ?? business.coverPhoto }} height={64} />
        )}
        <Column gap={1} isFlexible>
          <Text variant="rowTitle" numberOfLines={2} style={styles.dealTitle}>
            {deal.title}
          </Text>
          <Row gap={0}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.dealBusiness}>
              {business.name}
            </Text>
            {distanceMeters !== null && (
              <Text variant="caption" color="textMuted" style={styles.dealDistance}>
                {`\u00A0· ${formatDistance(distanceMeters)}`}
              </Text>
            )}
          </Row>
          <Text variant="captionStrong" color="accent">
            {formatDealEnd(deal.endsOn, business.timeZone, now)}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function CuratedListCard({ list }: { list: CuratedListPreview }): ReactNode {
  const width = useCardWidth(CURATED_CARD_WIDTH);
  return (
    <Touchable onPress={() => router.push(`/lists/${list.id}`)} style={{ width }}>
      <HeroCard style={styles.curated}>
        <Row gap={6}>
          {list.businesses.slice(0, 3).map((business) => (
            <BusinessCover key={business.id} business={business} height={52} radius={12} />
          ))}
        </Row>
        <Text variant="rowTitle" color="onHero" numberOfLines={3}>
          {list.title}
        </Text>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  coverTags: { position: 'absolute', inset: 10, alignItems: 'flex-start', justifyContent: 'space-between' },
  trendingName: { marginTop: 8 },
  favorite: { position: 'absolute', top: 6, end: 6 },
  deal: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 12 },
  dealTitle: { fontSize: 15, lineHeight: 20 },
  dealBusiness: { flexShrink: 1 },
  dealDistance: { flexShrink: 0 },
  curated: { flexGrow: 1, padding: 14, gap: 10, borderRadius: RADIUS.card },
});
