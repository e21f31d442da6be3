import type { Recommendation } from '@halal/contracts/recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import { router } from 'expo-router';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { OutcomeHeading } from '../../ui/outcome-heading.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { RecommendationCard } from './recommendation-card.tsx';

export function RecommendationResult({ recommendation }: { recommendation: Recommendation }): ReactNode {
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      {recommendation.status === 'duplicate' ? (
        <OutcomeHeading
          icon={MapPinned}
          tone="info"
          title="We know this one"
          message="A place there has a similar name. If you meant another one, tell us in Feedback."
        />
      ) : (
        <OutcomeHeading
          tone="brand"
          icon={MapPinCheck}
          title="Thank you"
          message={`You'll earn ${RECOMMENDATION_POINTS} points when it's listed.`}
        />
      )}
      <RecommendationCard recommendation={recommendation} />
      <Button
        label="My recommendations"
        variant="plain"
        isCompact
        onPress={() => router.dismissTo('/recommendations')}
      />
    </Screen>
  );
}
