import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import type { Query } from '../../data/queries.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { goBack } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';
import type { BusinessCodes } from './queries.ts';

export function CodeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={360} radius={RADIUS.hero} />
      <SkeletonBlock height={66} radius={RADIUS.input} />
    </Skeleton>
  );
}

/** For a code that is not in `query.data`. That proves a revocation only if the latest request succeeded. */
export function MissingCodeState({ query }: { query: Query<BusinessCodes> }): ReactNode {
  if (!query.data || query.error) return <QueryPlaceholder query={query} skeleton={<CodeSkeleton />} />;
  return (
    <EmptyState
      icon={QrCode}
      tone="neutral"
      title="This code was revoked"
      message="Customers can no longer pay with it."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
