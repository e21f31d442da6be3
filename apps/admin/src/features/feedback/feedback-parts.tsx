import { resolveFeedback, type AdminFeedback } from '@halal/contracts/admin-feedback';
import type { BusinessProblem, FeedbackTopic } from '@halal/contracts/feedback';
import { Box, Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAction } from '../../api/use-action.ts';
import { formatDateTime } from '../../ui/format.ts';
import { StatusBadge, type StatusStyle } from '../../ui/status-badge.tsx';

export const TOPIC_STYLES: Record<FeedbackTopic, StatusStyle> = {
  businessInfo: { label: 'Business info', tone: 'accent' },
  bug: { label: 'Bug', tone: 'danger' },
  idea: { label: 'Idea', tone: 'info' },
};

const PROBLEM_LABELS: Record<BusinessProblem, string> = {
  closed: 'Has closed down',
  notHalal: 'Not halal',
  wrongDetails: 'Wrong details',
};

interface FeedbackProps {
  feedback: AdminFeedback;
}

export function FeedbackMessage({ feedback }: FeedbackProps): ReactNode {
  return (
    <Box maw={560} miw={180} py={4} style={{ overflowWrap: 'anywhere' }}>
      {feedback.problem && <Text fw={700}>{PROBLEM_LABELS[feedback.problem]}</Text>}
      <Text dir="auto" style={{ whiteSpace: 'pre-line' }}>
        {feedback.message}
      </Text>
      <Text size="xs" c="dimmed" mt={2}>
        {feedback.member.email} · {formatDateTime(feedback.createdAt)}
      </Text>
    </Box>
  );
}

export function ResolveButton({ feedback }: FeedbackProps): ReactNode {
  const runner = useAction();
  if (feedback.resolvedAt) return <StatusBadge label="Resolved" tone="brand" />;
  return (
    <Button
      variant="default"
      size="xs"
      flex="none"
      loading={runner.isRunning}
      onClick={() => runner.run((client) => resolveFeedback(client, feedback.id), 'Marked as resolved.')}
    >
      Mark resolved
    </Button>
  );
}
