import { BADGE_KEYS, BADGES } from '@halal/domain/badges';
import {
  MAX_REWARDED_VISITS_PER_DAY,
  RECOMMENDATION_POINTS,
  VISIT_POINTS,
  type PointsReason,
} from '@halal/domain/points';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { BADGE_ICONS } from './badge-icons.ts';
import { REASON_STYLES } from './points-reasons.ts';

const EARNING_RULES: { reason: PointsReason; title: string; rule: string }[] = [
  {
    reason: 'visit',
    title: 'Visit a place',
    rule: `${VISIT_POINTS} points for each of your first ${MAX_REWARDED_VISITS_PER_DAY} visits of the day.`,
  },
  { reason: 'payment', title: 'Pay by scan', rule: '1 point for every 1.00 you pay.' },
  { reason: 'donation', title: 'Give to a cause', rule: '1 point for every 2.00 you give.' },
  {
    reason: 'recommendationApproved',
    title: 'Recommend a business',
    rule: `${RECOMMENDATION_POINTS} points when it joins the directory.`,
  },
];

export function PointsRulesScreen(): ReactNode {
  return (
    <Screen title="How to earn">
      <RowGroup>
        {EARNING_RULES.map(({ reason, title, rule }) => {
          const { icon, tone } = REASON_STYLES[reason];
          return (
            <ListRow key={reason} title={title} subtitle={rule} leading={<IconBadge source={icon} tone={tone} />} />
          );
        })}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        Points are a thank-you for supporting local businesses. They can't be spent and have no cash value. A refund
        takes its points back, and owners earn none at their own business.
      </Text>
      <SectionHeader title="Badges" />
      <RowGroup>
        {BADGE_KEYS.map((key) => (
          <ListRow
            key={key}
            title={BADGES[key].name}
            subtitle={BADGES[key].goal}
            leading={<IconBadge source={BADGE_ICONS[key]} tone="accent" />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
