import type { Dashboard } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import { formatMinuteOfDay } from '@halal/domain/opening-hours';
import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../ui/bar-chart.tsx';
import { Card } from '../../ui/card.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Tag, type TagProps } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';

const MIN_BAR_COUNT = 12;
const CHART_HEIGHT = 56;

function formatHour(hour: number): string {
  return formatMinuteOfDay(hour * 60);
}

/** Returns the twelve hours up to now, and any earlier hours of the day from its first payment on. */
function getChartRange({ hourlyTotalsMinor, currentHour }: Dashboard['today']): {
  firstHour: number;
  lastHour: number;
} {
  const lastHour = Math.max(currentHour, MIN_BAR_COUNT - 1);
  const firstHour = hourlyTotalsMinor.findIndex(
    (totalMinor, hour) => totalMinor > 0 || hour > lastHour - MIN_BAR_COUNT,
  );
  return { firstHour, lastHour };
}

function describeHourlyTotals({ today, currency }: Dashboard): string {
  const descriptions = today.hourlyTotalsMinor.flatMap((totalMinor, hour) =>
    totalMinor > 0 ? [`${formatMoney(totalMinor, currency)} from ${formatHour(hour)}`] : [],
  );
  return `Payments per hour: ${descriptions.join(', ')}`;
}

function HourlyChart({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { hourlyTotalsMinor, currentHour } = dashboard.today;
  const { firstHour, lastHour } = getChartRange(dashboard.today);
  const bars = hourlyTotalsMinor
    .map((value, hour) => ({ value, isHighlighted: hour === currentHour }))
    .slice(firstHour, lastHour + 1);
  return (
    <Column gap={6}>
      <BarChart bars={bars} height={CHART_HEIGHT} accessibilityLabel={describeHourlyTotals(dashboard)} />
      <Row aria-hidden style={styles.spread}>
        <Text variant="caption" color="textMuted">
          {formatHour(firstHour)}
        </Text>
        <Text variant="caption" color="textMuted">
          {lastHour === currentHour ? 'Now' : formatHour(lastHour)}
        </Text>
      </Row>
    </Column>
  );
}

function getStatusTag({ business }: Dashboard, isLive: boolean): TagProps {
  if (!isLive) return { label: 'Not updating', tone: 'neutral', icon: CloudOff };
  if (business.status === 'suspended') return { label: 'Suspended', tone: 'neutral', icon: Ban };
  if (!business.acceptsPayments) return { label: 'Paused', tone: 'neutral', icon: CirclePause };
  return { label: 'Live', tone: 'brand', icon: Radio };
}

export function TodayCard({ dashboard, isLive }: { dashboard: Dashboard; isLive: boolean }): ReactNode {
  const { today, currency, nextPayout } = dashboard;
  const payoutText = nextPayout ? ' · next payout Monday' : '';
  return (
    <Card>
      <Column gap={2}>
        <Row isWrapping style={styles.spread}>
          <Text color="textMuted">Today</Text>
          <Tag {...getStatusTag(dashboard, isLive)} />
        </Row>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(today.totalMinor, currency)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatQuantity(today.paymentCount, 'payment') + payoutText}
        </Text>
      </Column>
      {today.paymentCount > 0 && <HourlyChart dashboard={dashboard} />}
    </Card>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });
