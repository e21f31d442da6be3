import type { Settlement } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { describeStatus, STATUS_TAGS } from './status.ts';

/** The net of `settlement`, and where that money is. */
export function SettlementHero({ title, settlement }: { title: string; settlement: Settlement }): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <Row isWrapping style={styles.heading}>
        <Text color="onHeroMuted" style={styles.title}>
          {title}
        </Text>
        <Tag {...STATUS_TAGS[settlement.status]} />
      </Row>
      <Text variant="amount" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(settlement.netMinor, settlement.currency)}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {describeStatus(settlement)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  heading: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
