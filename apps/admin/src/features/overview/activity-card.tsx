import { getActivity, type Activity, type ActivityTotals } from '@halal/contracts/admin-overview';
import { formatMoney } from '@halal/domain/money';
import { BarChart } from '@mantine/charts';
import { Badge, Group, SimpleGrid, Skeleton, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useQuery } from '../../api/use-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { SegmentFilter } from '../../ui/filters.tsx';
import { formatCount, formatDay, formatNumber } from '../../ui/format.ts';
import { Card } from '../../ui/page.tsx';
import { QueryView } from '../../ui/states.tsx';

const CHART_HEIGHT = 150;
const RANGES = { '7': '7 days', '30': '30 days', '90': '90 days' };
const filtersSchema = z.object({ days: z.enum(['7', '30', '90']).default('30') });

function ChangeBadge({ current, previous }: { current: number; previous: number }): ReactNode {
  if (previous === 0) return null;
  const percent = Math.round(((current - previous) / previous) * 100);
  return (
    <Badge
      color={percent >= 0 ? 'brand' : 'accent'}
    >{`${percent >= 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}%`}</Badge>
  );
}

interface MetricProps {
  activity: Activity;
  title: string;
  field: keyof ActivityTotals;
  color: string;
  formatValue: (value: number) => string;
  countText?: string;
}

function Metric({ activity, title, field, color, formatValue, countText }: MetricProps): ReactNode {
  const { days, totals, previousTotals } = activity;
  const points = days.map((day) => ({ day: formatDay(day.date), [field]: day[field] }));
  return (
    <Stack gap={0}>
      <Group justify="space-between" align="baseline" gap="xs" wrap="nowrap">
        <Title order={3} fw={600}>
          {title}
        </Title>
        <Text size="xs" c="dimmed" truncate>
          {countText}
        </Text>
      </Group>
      <Group gap="0 10px">
        <Text fz={24} fw={800}>
          {formatValue(totals[field])}
        </Text>
        <ChangeBadge current={totals[field]} previous={previousTotals[field]} />
      </Group>
      <Text size="xs" c="dimmed" mb="sm">
        Previous {days.length} days: {formatValue(previousTotals[field])}
      </Text>
      <BarChart
        h={CHART_HEIGHT}
        mt="auto"
        data={points}
        dataKey="day"
        series={[{ name: field, label: title, color }]}
        valueFormatter={formatValue}
        withYAxis={false}
        tickLine="none"
        gridAxis="x"
        gridColor="var(--color-border)"
        textColor="var(--color-neutral)"
        barProps={{ radius: [3, 3, 0, 0], isAnimationActive: false }}
        barChartProps={{ title: `${title} per day`, barCategoryGap: '15%' }}
        xAxisProps={{ interval: 'preserveStartEnd', minTickGap: 90 }}
        yAxisProps={{ interval: 0, tickCount: 4 }}
      />
    </Stack>
  );
}

function MetricSkeleton(): ReactNode {
  return (
    <Stack gap="xs">
      <Skeleton h={14} w="30%" />
      <Skeleton h={28} w="50%" />
      <Skeleton h={12} w="40%" />
      <Skeleton h={CHART_HEIGHT} />
    </Stack>
  );
}

function MetricGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="xl">
      {children}
    </SimpleGrid>
  );
}

export function ActivityCard(): ReactNode {
  const { filters, setFilters } = useUrlFilters(filtersSchema);
  const query = useQuery(['activity', filters.days], (client) => getActivity(client, Number(filters.days)), {
    keepPreviousData: true,
  });

  return (
    <Card
      title="Activity"
      description="Per day in UTC, before refunds"
      actions={
        <SegmentFilter label="Period" options={RANGES} value={filters.days} onChange={(days) => setFilters({ days })} />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <MetricGrid>
            <MetricSkeleton />
            <MetricSkeleton />
            <MetricSkeleton />
          </MetricGrid>
        }
        isSection
      >
        {(activity) => {
          const { totals, currency } = activity;
          const formatAmount = (amountMinor: number): string =>
            formatMoney(amountMinor, currency, { omitZeroFraction: true });
          return (
            <MetricGrid>
              <Metric
                activity={activity}
                title="Payments"
                field="paymentMinor"
                color="var(--color-brand)"
                formatValue={formatAmount}
                countText={formatCount(totals.paymentCount, 'payment')}
              />
              <Metric
                activity={activity}
                title="Donations"
                field="donationMinor"
                color="var(--color-accent-fill)"
                formatValue={formatAmount}
                countText={formatCount(totals.donationCount, 'donation')}
              />
              <Metric
                activity={activity}
                title="New members"
                field="newMemberCount"
                color="var(--color-info)"
                formatValue={formatNumber}
              />
            </MetricGrid>
          );
        }}
      </QueryView>
    </Card>
  );
}
