import type { Transaction } from '@halal/contracts/transactions';
import { BADGES, type BadgeKey } from '@halal/domain/badges';
import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../../device/hooks.ts';
import { Button } from '../../../ui/button.tsx';
import { Card, RowGroup } from '../../../ui/card.tsx';
import { formatDateTime } from '../../../ui/format.ts';
import { IconBadge } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { DetailRow } from '../../../ui/rows.tsx';
import { Text } from '../../../ui/text.tsx';
import { BADGE_ICONS } from '../../rewards/badge-icons.ts';
import { useRewards } from '../../rewards/queries.ts';
import { ConfirmationCode } from '../../transactions/confirmation-code.tsx';
import { getPayeeName, getTransactionTime } from '../../transactions/descriptions.ts';
import { PointsRow } from '../../transactions/points-row.tsx';
import { ResultLayout } from './result-layout.tsx';

function BadgeProgress({ badgeKey }: { badgeKey: BadgeKey }): ReactNode {
  const badge = useRewards().data?.badges.find(({ key }) => key === badgeKey);
  if (!badge) return null;
  const { name } = BADGES[badgeKey];
  return (
    <Card>
      <Row gap={12}>
        <IconBadge source={BADGE_ICONS[badgeKey]} tone="accent" />
        <Column gap={8} isFlexible>
          <Row>
            <Column isFlexible>
              <Text variant="bodyStrong">{name}</Text>
            </Column>
            <Text variant="caption" color="textMuted">
              {badge.earnedAt ? 'Earned' : `${badge.progress} of ${badge.target}`}
            </Text>
          </Row>
          <ProgressBar
            fraction={badge.progress / badge.target}
            color="accentFill"
            accessibilityLabel={`${name} progress`}
          />
        </Column>
      </Row>
    </Card>
  );
}

export function SuccessResult({ transaction, onDone }: { transaction: Transaction; onDone: () => void }): ReactNode {
  const { id, type, amountMinor, currency, confirmationCode, pointsAwarded, badgeKey } = transaction;
  const amountText = formatMoney(amountMinor, currency);
  const now = useCurrentMinute();
  const heading =
    type === 'payment'
      ? { icon: Check, title: amountText, payeePrefix: 'Paid to' }
      : { icon: HandHeart, title: 'Thank you', payeePrefix: `You gave ${amountText} to` };
  const footer = (
    <>
      <Button label="Done" onPress={onDone} />
      <Button label="View receipt" variant="secondary" onPress={() => router.push(`/transactions/${id}`)} />
    </>
  );

  return (
    <ResultLayout tone="brand" isTitleLarge payeeName={getPayeeName(transaction)} footer={footer} {...heading}>
      <RowGroup>
        {confirmationCode && (
          <DetailRow label="Show at the counter">
            <ConfirmationCode code={confirmationCode} />
          </DetailRow>
        )}
        <DetailRow label="When">{formatDateTime(getTransactionTime(transaction), now)}</DetailRow>
        {pointsAwarded > 0 && <PointsRow points={pointsAwarded} />}
      </RowGroup>
      {badgeKey && <BadgeProgress badgeKey={badgeKey} />}
    </ResultLayout>
  );
}
