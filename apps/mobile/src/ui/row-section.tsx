import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from './card.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';

/** A group of rows under a small heading. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="captionStrong" color="textMuted" role="heading" style={styles.title}>
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 4 } });
