import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../ui/layout.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton.tsx';
import { RADIUS } from '../../../ui/theme.ts';

export function AmountSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={10} style={styles.section}>
        <SkeletonBlock width={64} height={64} radius={RADIUS.input} />
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width="55%" height={14} />
      </Column>
      <Column gap={10} style={[styles.section, styles.amount]}>
        <SkeletonBlock width="50%" height={64} radius={RADIUS.card} />
        <SkeletonBlock width="35%" height={20} />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ section: { alignItems: 'center' }, amount: { marginTop: 44 } });
