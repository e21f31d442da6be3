import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

/** `children` is an optional action at the end of the line. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap={12}>
      <Column isFlexible>
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
