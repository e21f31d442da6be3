import type { Contributions } from '@halal/contracts/causes';
import { formatMoney } from '@halal/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../ui/bar-chart.tsx';
import { HeroCard } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { buildMonthBars, describeMonths, formatDonationCounts } from './contributions-chart.ts';

const PREVIEW_MONTH_COUNT = 6;

interface ContributionsCardProps {
  title: string;
  contributions: Contributions;
  hasChart?: boolean;
}

export function ContributionsCard({ title, contributions, hasChart }: ContributionsCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const bars = buildMonthBars(contributions)
    .slice(-PREVIEW_MONTH_COUNT)
    .map((bar) => ({ ...bar, label: undefined }));
  return (
    <HeroCard>
      <Row gap={12} isWrapping style={styles.content}>
        <Column style={styles.total}>
          <Text color="onHeroMuted">{title}</Text>
          <Text variant="display" color="onHero">
            {formatMoney(contributions.totalMinor, contributions.currency)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {formatDonationCounts(contributions)}
          </Text>
        </Column>
        {hasChart && bars.some((bar) => bar.value > 0) && (
          <View style={isLargeText ? styles.fullWidthChart : styles.chart}>
            <BarChart
              bars={bars}
              height={60}
              color="onHero"
              highlightColor="onHeroAccent"
              accessibilityLabel={describeMonths(contributions)}
            />
          </View>
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-end', justifyContent: 'space-between' },
  total: { flexShrink: 1 },
  chart: { width: 96 },
  fullWidthChart: { width: '100%' },
});
