import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';

export function ReceiptSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={12} style={styles.summary}>
        <SkeletonBlock width={64} height={64} radius={RADIUS.input} />
        <SkeletonBlock width="40%" height={40} />
        <SkeletonBlock width="25%" height={18} />
      </Column>
      <SkeletonBlock height={220} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', paddingBottom: 8 } });
