import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { TextButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { replaceDraft, STEP_NAMES, type DraftState } from './draft-store.ts';
import { listIncompleteSteps } from './steps.tsx';

export function DraftCard({ state }: { state: DraftState }): ReactNode {
  const scope = useUserScope();
  const completeCount = STEP_NAMES.length - listIncompleteSteps(state).length;

  async function discardDraft(): Promise<void> {
    const isConfirmed = await scope.services.dialogs.confirm({
      title: 'Discard this draft?',
      message: "What you've entered won't be saved.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) replaceDraft(scope, null);
  }

  return (
    <Card>
      <Row gap={12}>
        <Column gap={2} isFlexible>
          <Text variant="rowTitle">{state.draft?.values.name || 'Your business'}</Text>
          <Text variant="caption" color="textMuted">
            {`Draft · ${completeCount} of ${STEP_NAMES.length} steps done`}
          </Text>
        </Column>
        <TextButton label="Discard" color="danger" accessibilityLabel="Discard draft" onPress={discardDraft} />
      </Row>
      <ProgressBar fraction={completeCount / STEP_NAMES.length} accessibilityLabel="Application progress" />
    </Card>
  );
}
