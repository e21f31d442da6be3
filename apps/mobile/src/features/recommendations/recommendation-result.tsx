import type { Recommendation } from '@halal/contracts/recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import { router } from 'expo-router';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { RecommendationCard } from './recommendation-card.tsx';

export function RecommendationResult({ recommendation }: { recommendation: Recommendation }): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button label="Done" onPress={goBack} />
          <Button label="My recommendations" variant="plain" onPress={() => router.dismissTo('/recommendations')} />
        </>
      }
    >
      {recommendation.status === 'duplicate' ? (
        <EmptyState
          icon={MapPinned}
          tone="info"
          title="We know this one"
          message="A business with a similar name is already there. If you meant another, tell us in Feedback."
        />
      ) : (
        <EmptyState
          icon={MapPinCheck}
          title="Thank you"
          message={`You'll earn ${RECOMMENDATION_POINTS} points when it's added to the directory.`}
        />
      )}
      <RecommendationCard recommendation={recommendation} />
    </Screen>
  );
}
