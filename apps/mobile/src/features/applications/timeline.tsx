import type { Application } from '@halal/contracts/applications';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../ui/format.ts';
import { IconBadge } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';

const MARKER_SIZE = 30;

const MARKERS = {
  done: { source: Check, tone: 'brand' },
  current: { source: Hourglass, tone: 'accent' },
  failed: { source: X, tone: 'danger' },
  withdrawn: { source: Undo2, tone: 'neutral' },
} as const;

interface Stage {
  title: string;
  detail: string;
  state: keyof typeof MARKERS | 'upcoming';
}

function getReviewStage({ status, reviewStartedAt, decidedAt }: Application): Stage {
  // An administrator may decide without starting a review first.
  const startedAt = reviewStartedAt ?? decidedAt;
  if (startedAt === null)
    return { title: 'In review', detail: 'Our team will check your documents next.', state: 'upcoming' };
  if (status === 'inReview') return { title: 'In review', detail: `Since ${formatDate(startedAt)}`, state: 'current' };
  return { title: 'Reviewed', detail: formatDate(startedAt), state: 'done' };
}

function getDecisionStage({ status, decidedAt }: Application): Stage {
  if (decidedAt === null) return { title: 'Decision', detail: "We'll tell you here and by e-mail.", state: 'upcoming' };
  const detail = formatDate(decidedAt);
  return status === 'approved'
    ? { title: 'Approved', detail, state: 'done' }
    : { title: 'Not approved', detail, state: 'failed' };
}

function listStages(application: Application): Stage[] {
  const { isWithdrawn, submittedAt, decidedAt } = application;
  const submission: Stage = { title: 'Submitted', detail: formatDate(submittedAt), state: 'done' };
  if (isWithdrawn && decidedAt !== null) {
    return [submission, { title: 'Withdrawn by you', detail: formatDate(decidedAt), state: 'withdrawn' }];
  }
  return [submission, getReviewStage(application), getDecisionStage(application)];
}

function StageRow({ stage: { title, detail, state }, isLast }: { stage: Stage; isLast: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Row gap={12} accessible style={styles.stage}>
      <Column style={styles.track}>
        {state === 'upcoming' ? (
          <View style={[styles.upcomingMarker, { borderColor: colors.border }]} />
        ) : (
          <IconBadge {...MARKERS[state]} size={MARKER_SIZE} />
        )}
        {!isLast && (
          <View style={[styles.line, { backgroundColor: state === 'done' ? colors.brand : colors.border }]} />
        )}
      </Column>
      <Column gap={2} isFlexible style={[styles.text, !isLast && styles.spacedText]}>
        <Text variant="bodyStrong" color={state === 'upcoming' ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

export function Timeline({ application }: { application: Application }): ReactNode {
  const stages = listStages(application);
  return (
    <Column style={styles.timeline}>
      {stages.map((stage, index) => (
        <StageRow key={stage.title} stage={stage} isLast={index === stages.length - 1} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: 4 },
  stage: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  upcomingMarker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2, borderWidth: 2 },
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1 },
  text: { paddingTop: 4 },
  spacedText: { paddingBottom: 18 },
});
