import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';

export function CodeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={360} radius={RADIUS.hero} />
      <SkeletonBlock height={66} radius={RADIUS.input} />
    </Skeleton>
  );
}

export function RevokedCodeState(): ReactNode {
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
