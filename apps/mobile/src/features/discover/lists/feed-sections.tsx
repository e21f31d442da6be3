import type { Feed } from '@halal/contracts/discover';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TextButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton.tsx';
import { RADIUS, SCREEN_PADDING } from '../../../ui/theme.ts';
import { CuratedListCard, DealCard, TRENDING_COVER_SIZE, TrendingCard, useCardWidth } from './cards.tsx';

const DEAL_CARD_WIDTH = 296;

/** A horizontal row of cards. It renders nothing without cards. */
function Carousel({ title, listId, children }: { title: string; listId?: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <Column gap={10}>
      <SectionHeader title={title}>
        {listId !== undefined && (
          <TextButton
            label="See all"
            accessibilityLabel={`See all: ${title}`}
            onPress={() => router.push(`/lists/${listId}`)}
          />
        )}
      </SectionHeader>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

export const FeedSections = memo(function FeedSectionsView({ feed }: { feed: Feed }): ReactNode {
  const dealCardWidth = useCardWidth(DEAL_CARD_WIDTH);
  return (
    <>
      <Carousel title="Trending this week" listId="trending">
        {feed.trending.map((business, index) => (
          <TrendingCard key={business.id} business={business} rank={index + 1} />
        ))}
      </Carousel>
      <Carousel title="Limited time" listId="limited-time">
        {feed.limitedTime.map((deal) => (
          <DealCard key={deal.id} deal={deal} width={dealCardWidth} />
        ))}
      </Carousel>
      <Carousel title="Our picks">
        {feed.curatedLists.map((list) => (
          <CuratedListCard key={list.id} list={list} />
        ))}
      </Carousel>
    </>
  );
});

export function FeedSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="50%" height={22} />
      <Row gap={12} style={styles.skeletonCards}>
        <SkeletonBlock {...TRENDING_COVER_SIZE} radius={RADIUS.card} />
        <SkeletonBlock {...TRENDING_COVER_SIZE} radius={RADIUS.card} />
      </Row>
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock height={88} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SCREEN_PADDING },
  cards: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  skeletonCards: { marginEnd: -SCREEN_PADDING, overflow: 'hidden' },
});
