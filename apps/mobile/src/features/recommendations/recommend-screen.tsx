import { createRecommendation, type Recommendation } from '@halal/contracts/recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { invalidateResources } from '../../data/invalidation.ts';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIdempotencyKey } from '../../data/use-idempotency-key.ts';
import { Banner } from '../../ui/banner.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { useUploads } from '../uploads/use-uploads.ts';
import { RecommendationFields } from './recommendation-fields.tsx';
import { recommendationFormSchema } from './recommendation-form.ts';
import { RecommendationResult } from './recommendation-result.tsx';

const ERROR_TEXTS = {
  idempotency_key_reused: 'We already have this, from before your last edits. Send again to add this version too.',
  rate_limited: "That's a lot of places at once. Please send this one in an hour.",
};

function RecommendForm({ onSent }: { onSent: (recommendation: Recommendation) => void }): ReactNode {
  const scope = useUserScope();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(recommendationFormSchema),
    defaultValues: { name, address: '', note: '' },
  });
  const photo = useController({ control, name: 'photo' }).field;
  const uploads = useUploads({
    purpose: 'photo',
    maxCount: 1,
    paths: photo.value ? [photo.value] : [],
    onChange: ([path]) => photo.onChange(path ?? null),
  });
  useDiscardGuard(Object.keys(formState.dirtyFields).length > 0 || uploads.hasPendingUploads);

  const sendWithKey = useIdempotencyKey();
  const submit = useAction(
    () =>
      handleSubmit(async (body) => {
        const request = sendWithKey((idempotencyKey) => createRecommendation(scope.client, body, idempotencyKey));
        // After a failure too: the server may have stored a recommendation whose response was lost.
        const recommendation = await request.finally(() => invalidateResources(scope, ['recommendations']));
        scope.services.playHaptic('success');
        onSent(recommendation);
      })(),
    ERROR_TEXTS,
  );

  return (
    <Screen
      title="Recommend a business"
      footer={
        <SubmitFooter
          label="Send recommendation"
          action={submit}
          offlinePurpose="send this"
          hasPendingUploads={uploads.hasPendingUploads}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
        />
      }
    >
      <Banner tone="accent" icon={Sparkles} message={`Earn ${RECOMMENDATION_POINTS} points when it's listed.`} />
      <RecommendationFields control={control} uploads={uploads} />
    </Screen>
  );
}

/** The route's `name` parameter fills the first field, such as from a search without results. */
export function RecommendScreen(): ReactNode {
  const [recommendation, setRecommendation] = useState<Recommendation | null>(null);
  return recommendation ? (
    <RecommendationResult recommendation={recommendation} />
  ) : (
    <RecommendForm onSent={setRecommendation} />
  );
}
