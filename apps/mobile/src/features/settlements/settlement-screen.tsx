import { exportSettlement, type Settlement, type SettlementLine } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import { formatPeriod } from '@halal/domain/settlements';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Query } from '../../data/queries.ts';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDate, formatTime } from '../../ui/format.ts';
import { GroupedRow } from '../../ui/grouped-row.tsx';
import { Column } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { Screen, ScreenFrame } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { CodeRow } from '../received-payments/payment-row.tsx';
import { useSettlement, useSettlementLines } from './queries.ts';
import { SettlementSummary } from './settlement-summary.tsx';

/** Reading the response as text drops the server's mark, without which spreadsheets misread non-ASCII names. */
const BYTE_ORDER_MARK = '\uFEFF';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={132} radius={RADIUS.hero} />
    <SkeletonBlock height={166} radius={RADIUS.card} />
    <SkeletonBlock height={44} radius={RADIUS.pill} />
  </Skeleton>
);

function LineRow({
  line,
  settlement: { businessId, currency, timeZone },
}: {
  line: SettlementLine;
  settlement: Settlement;
}): ReactNode {
  const isRefund = line.kind === 'refund';
  const timeText = `${formatDate(line.createdAt, timeZone)}, ${formatTime(line.createdAt, timeZone)}`;
  const fee = formatMoney(Math.abs(line.feeMinor), currency);
  return (
    <CodeRow
      businessId={businessId}
      transactionId={line.transactionId}
      confirmationCode={line.confirmationCode}
      caption={timeText}
    >
      <Column style={styles.amounts}>
        <Text variant="rowTitle" color={isRefund ? 'danger' : 'text'} isTabular>
          {formatMoney(line.grossMinor, currency)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {isRefund ? 'Refund' : `${fee} fee`}
        </Text>
      </Column>
    </CodeRow>
  );
}

function SettlementDetails({
  settlement,
  refreshSettlement,
}: {
  settlement: Settlement;
  refreshSettlement: Query<Settlement>['refresh'];
}): ReactNode {
  const { client, services } = useUserScope();
  const linesQuery = useSettlementLines(settlement.id);
  const exportCsv = useAction(async () => {
    const content = BYTE_ORDER_MARK + (await exportSettlement(client, settlement.id));
    await services.sharing.shareFile({
      name: `settlement-${settlement.periodStart}.csv`,
      mimeType: 'text/csv',
      content,
      encoding: 'utf8',
    });
  });

  const header = (
    <>
      <SettlementSummary settlement={settlement} />
      <Button
        label="Export CSV"
        variant="secondary"
        icon={Download}
        isCompact
        isBusy={exportCsv.isRunning}
        onPress={exportCsv.run}
      />
      <ErrorBanner message={exportCsv.errorText} />
      <SectionHeader title="Transactions" />
    </>
  );

  return (
    <ScreenFrame title={formatPeriod(settlement)}>
      <PagedList
        query={{ ...linesQuery, refresh: () => Promise.all([refreshSettlement(), linesQuery.refresh()]) }}
        header={header}
        empty={null}
        getKey={(line) => line.id}
        renderItem={(line, index) => (
          <GroupedRow isFirst={index === 0} isLast={line === linesQuery.data?.at(-1)}>
            <LineRow line={line} settlement={settlement} />
          </GroupedRow>
        )}
      />
    </ScreenFrame>
  );
}

export function SettlementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSettlement(id);
  if (query.data) return <SettlementDetails settlement={query.data} refreshSettlement={query.refresh} />;

  return (
    <Screen title="Settlement">
      <QueryPlaceholder query={query} skeleton={SKELETON} />
    </Screen>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
