import { publishDeal, unpublishDeal, type Deal } from '@halal/contracts/deals';
import type { DealState } from '@halal/domain/deals';
import { router } from 'expo-router';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIsOnline } from '../../device/hooks.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatLocalDate, formatLocalDay } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Tag, type TagProps } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { DEAL_ERROR_TEXTS, invalidateDeals } from './queries.ts';

export const DEAL_COVER_SIZE = 76;

const STATE_TAGS: Record<DealState, TagProps> = {
  live: { label: 'Live', tone: 'brand' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  draft: { label: 'Draft', tone: 'neutral' },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** Says where a deal that was just saved, published or unpublished now is. */
export function describeDealState(deal: Deal): string {
  switch (deal.state) {
    case 'live':
      return 'Your deal is live.';
    case 'scheduled':
      return `Your deal goes live on ${formatLocalDay(deal.startsOn)}.`;
    case 'draft':
      return 'Saved in Drafts.';
    case 'ended':
      return 'Its last day has passed, so you will find it in Ended.';
  }
}

function formatDates({ startsOn, endsOn }: Deal): string {
  return startsOn === endsOn ? formatLocalDate(endsOn) : `${formatLocalDay(startsOn)} – ${formatLocalDate(endsOn)}`;
}

export function DealCard({ deal }: { deal: Deal }): ReactNode {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { accentSoft } = useColors();
  const actionStyle = useIsLargeText() ? styles.fullLineAction : styles.sharedLineAction;
  const isEnded = deal.state === 'ended';
  const publicationLabel = deal.isPublished ? 'Unpublish' : 'Publish';
  const editLabel = isEnded ? 'Run again' : 'Edit';
  const dealsPath = `/owner/${deal.businessId}/deals`;

  const publication = useAction(async () => {
    const updatedDeal = await (deal.isPublished ? unpublishDeal : publishDeal)(scope.client, deal);
    invalidateDeals(scope);
    showToast(scope.services, describeDealState(updatedDeal));
  }, DEAL_ERROR_TEXTS);

  return (
    <Card style={styles.card}>
      <Row gap={12} style={styles.summary}>
        <View style={[styles.cover, { backgroundColor: accentSoft }]}>
          {deal.photo ? (
            <Photo path={deal.photo} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon source={TicketPercent} size={30} color="accent" />
          )}
        </View>
        <Column gap={4} isFlexible>
          <Text variant="rowTitle">{deal.title}</Text>
          <Text variant="caption" color="textMuted">
            {formatDates(deal)}
          </Text>
          <Row gap={4} isWrapping>
            {deal.isTakenDown ? (
              <Tag label="Taken down by our team" tone="danger" />
            ) : (
              <Tag {...STATE_TAGS[deal.state]} />
            )}
            {deal.code !== null && <Tag label={deal.code} tone="accent" icon={TicketPercent} />}
          </Row>
        </Column>
      </Row>
      <Text color="textMuted" numberOfLines={3}>
        {deal.description}
      </Text>
      <ErrorBanner message={publication.errorText} />
      <Row isWrapping>
        <Button
          variant="secondary"
          isCompact
          label={editLabel}
          accessibilityLabel={`${editLabel}: ${deal.title}`}
          style={actionStyle}
          onPress={() => router.push(isEnded ? `${dealsPath}/new?templateId=${deal.id}` : `${dealsPath}/${deal.id}`)}
        />
        {!isEnded && !deal.isTakenDown && (
          <Button
            variant="secondary"
            isCompact
            label={publicationLabel}
            accessibilityLabel={`${publicationLabel}: ${deal.title}`}
            isBusy={publication.isRunning}
            isDisabled={!isOnline}
            style={actionStyle}
            onPress={publication.run}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  summary: { alignItems: 'flex-start' },
  cover: {
    width: DEAL_COVER_SIZE,
    height: DEAL_COVER_SIZE,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  sharedLineAction: { flex: 1 },
  fullLineAction: { width: '100%' },
});
