import type { Settlement } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import { formatPeriod } from '@halal/domain/settlements';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { STATUS_TAGS } from './status.ts';

function Figure({ label, amount, isEmphasized }: { label: string; amount: string; isEmphasized?: boolean }): ReactNode {
  return (
    <Column style={isEmphasized ? styles.lastFigure : styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={isEmphasized ? 'rowTitle' : 'body'} isTabular style={styles.amount}>
        {amount}
      </Text>
    </Column>
  );
}

export function SettlementCard({ settlement }: { settlement: Settlement }): ReactNode {
  const { grossMinor, feeMinor, netMinor, currency } = settlement;
  return (
    <Touchable onPress={() => router.push(`/settlements/${settlement.id}`)} style={styles.item}>
      <Card>
        <Row isWrapping style={styles.heading}>
          <Text variant="rowTitle" style={styles.period}>
            {formatPeriod(settlement)}
          </Text>
          <Tag {...STATUS_TAGS[settlement.status]} />
        </Row>
        <Row gap={12} isWrapping>
          <Figure label="Gross" amount={formatMoney(grossMinor, currency)} />
          <Figure label="Fees" amount={formatMoney(feeMinor, currency)} />
          <Figure label="Net" amount={formatMoney(netMinor, currency)} isEmphasized />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: 10 },
  heading: { justifyContent: 'space-between' },
  period: { flexShrink: 1 },
  figure: { minWidth: '28%' },
  lastFigure: { flexGrow: 1, alignItems: 'flex-end' },
  amount: { paddingTop: 2 },
});
