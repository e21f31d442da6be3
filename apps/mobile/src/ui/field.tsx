import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isOptional?: boolean;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap={8}>
      <Text variant="bodyStrong">
        {label}
        {isOptional && <Text color="textMuted"> (optional)</Text>}
      </Text>
      {children}
      {(note !== undefined || counter !== undefined) && (
        <Row>
          <Column isFlexible>
            <Text variant="caption" color={error ? 'danger' : 'textMuted'} aria-live="polite">
              {note}
            </Text>
          </Column>
          <Text variant="caption" color="textMuted" isTabular>
            {counter}
          </Text>
        </Row>
      )}
    </Column>
  );
}
