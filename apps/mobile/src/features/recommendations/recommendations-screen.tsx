import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/skeleton.tsx';
import { BUSINESS_ROW_COVER_SIZE } from '../businesses/business-row.tsx';
import { useRecommendations } from './queries.ts';
import { RecommendationCard } from './recommendation-card.tsx';

function openForm(): void {
  router.push('/recommend');
}

function RecommendationsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonBlock width={80} height={20} />
          <SkeletonRow imageSize={BUSINESS_ROW_COVER_SIZE} />
          <SkeletonBlock width="70%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RecommendationsScreen(): ReactNode {
  const query = useRecommendations();
  const hasRecommendations = Boolean(query.data?.length);
  return (
    <ScreenFrame title="My recommendations">
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(recommendation) => (
          <View style={styles.item}>
            <RecommendationCard recommendation={recommendation} />
          </View>
        )}
        header={
          hasRecommendations && (
            <Button
              label="Recommend a business"
              icon={Plus}
              variant="secondary"
              isCompact
              style={styles.addButton}
              onPress={openForm}
            />
          )
        }
        skeleton={<RecommendationsSkeleton />}
        empty={
          <EmptyState
            icon={MapPinPlus}
            title="No recommendations yet"
            message={`Know a place that's missing? Tell us, and earn ${RECOMMENDATION_POINTS} points when it's listed.`}
            action={{ label: 'Recommend a business', onPress: openForm }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: 4 }, item: { paddingBottom: 12 } });
