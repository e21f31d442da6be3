import type { Contributions } from '@halal/contracts/causes';
import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { BarChart } from '../../ui/bar-chart.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { QueryView } from '../../ui/query-view.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { CauseCover } from '../transactions/payee-cover.tsx';
import { ContributionsCard } from './contributions-card.tsx';
import { buildMonthBars, describeMonths } from './contributions-chart.ts';
import { useContributions } from './queries.ts';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={114} radius={RADIUS.hero} />
    <SkeletonBlock width="45%" height={22} />
    <SkeletonBlock height={196} radius={RADIUS.card} />
  </Skeleton>
);

function ContributionsDetail({ contributions }: { contributions: Contributions }): ReactNode {
  const { currency, months, years, causes } = contributions;
  const highestMonthMinor = Math.max(...months.map((month) => month.totalMinor));
  const renderTotal = (totalMinor: number): ReactNode => (
    <Text variant="rowTitle" isTabular>
      {formatMoney(totalMinor, currency)}
    </Text>
  );

  if (contributions.donationCount === 0) {
    return (
      <EmptyState
        icon={HandHeart}
        title="No donations yet"
        message="Each donation adds up here, by month, by year and by cause."
        action={{ label: 'See causes', onPress: () => router.dismissTo('/give') }}
      />
    );
  }
  return (
    <>
      <ContributionsCard title="Total given" contributions={contributions} />
      <SectionHeader title="Last 12 months" />
      <Card>
        <Text variant="caption" color="textMuted">{`Highest month: ${formatMoney(highestMonthMinor, currency)}`}</Text>
        <BarChart
          bars={buildMonthBars(contributions)}
          height={110}
          accessibilityLabel={describeMonths(contributions)}
        />
      </Card>
      <SectionHeader title="By year" />
      <RowGroup>
        {years.map(({ year, totalMinor, donationCount }) => (
          <ListRow
            key={year}
            title={String(year)}
            subtitle={formatQuantity(donationCount, 'donation')}
            trailing={renderTotal(totalMinor)}
          />
        ))}
      </RowGroup>
      <SectionHeader title="By cause" />
      <RowGroup>
        {causes.map(({ id, title, photo, totalMinor, donationCount }) => (
          <ListRow
            key={id}
            leading={<CauseCover photo={photo} height={44} />}
            title={title}
            subtitle={formatQuantity(donationCount, 'donation')}
            trailing={renderTotal(totalMinor)}
            onPress={() => router.push(`/causes/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ContributionsScreen(): ReactNode {
  const query = useContributions();
  return (
    <Screen title="My contributions" onRefresh={query.refresh}>
      <QueryView query={query} skeleton={SKELETON}>
        {(contributions) => <ContributionsDetail contributions={contributions} />}
      </QueryView>
    </Screen>
  );
}
