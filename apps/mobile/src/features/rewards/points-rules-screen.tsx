import { BADGE_KEYS, BADGES } from '@halal/domain/badges';
import { formatMoney, getMinorUnitsPerUnit } from '@halal/domain/money';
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
import { usePaymentSettings } from '../transactions/payment-settings.ts';
import { BADGE_ICONS } from './badge-icons.ts';
import { REASON_STYLES } from './points-reasons.ts';

interface EarningRule {
  reason: PointsReason;
  title: string;
  rule: string;
}

/** `currency` is undefined until the payment settings have loaded. */
function listEarningRules(currency: string | undefined): EarningRule[] {
  const formatUnits = (unitCount: number): string =>
    currency
      ? formatMoney(unitCount * getMinorUnitsPerUnit(currency), currency, { omitZeroFraction: true })
      : unitCount.toFixed(2);
  return [
    {
      reason: 'visit',
      title: 'Visit a place',
      rule: `${VISIT_POINTS} points each, for up to ${MAX_REWARDED_VISITS_PER_DAY} visits a day.`,
    },
    { reason: 'payment', title: 'Pay by scan', rule: `1 point for every ${formatUnits(1)} you pay.` },
    { reason: 'donation', title: 'Give to a cause', rule: `1 point for every ${formatUnits(2)} you give.` },
    {
      reason: 'recommendationApproved',
      title: 'Recommend a business',
      rule: `${RECOMMENDATION_POINTS} points when it joins the directory.`,
    },
  ];
}

export function PointsRulesScreen(): ReactNode {
  const currency = usePaymentSettings().data?.currency;
  return (
    <Screen title="How to earn">
      <RowGroup>
        {listEarningRules(currency).map(({ reason, title, rule }) => {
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
