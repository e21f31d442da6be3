import { formatMerchantCode } from '@halal/domain/merchant-codes';
import { router, useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIsOnline } from '../../device/hooks.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ListRow, SwitchRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { showToast } from '../../ui/toast.tsx';
import { AvailabilityNotice } from './availability-notice.tsx';
import { CodeCard } from './code-card.tsx';
import { CodeSkeleton } from './code-states.tsx';
import { describeFixedAmount } from './counter-card.ts';
import { changeAcceptsPayments, revokeCode, useBusinessCodes, type BusinessCodes } from './queries.ts';

function FixedCodeList({ codes }: { codes: BusinessCodes }): ReactNode {
  const codesPath = `/owner/${codes.business.id}/qr`;
  return (
    <>
      <SectionHeader title="Fixed amounts" />
      <RowGroup>
        {codes.fixedAmountCodes.map((merchantCode) => (
          <ListRow
            key={merchantCode.code}
            icon={Tag}
            title={describeFixedAmount(merchantCode, codes.currency) ?? ''}
            subtitle={formatMerchantCode(merchantCode.code)}
            onPress={() => router.push(`${codesPath}/${merchantCode.code}`)}
          />
        ))}
        <ListRow
          icon={Plus}
          title="New fixed-amount code"
          subtitle="For a set menu or a regular price"
          onPress={() => router.push(`${codesPath}/new`)}
        />
      </RowGroup>
    </>
  );
}

interface CodeSettingsProps {
  codes: BusinessCodes;
  refreshCodes: () => Promise<unknown>;
}

function CodeSettings({ codes, refreshCodes }: CodeSettingsProps): ReactNode {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { business, openAmountCode } = codes;
  const [isPauseRequested, setIsPauseRequested] = useState(false);

  const pause = useAction(async (isPaused: boolean) => {
    setIsPauseRequested(isPaused);
    await changeAcceptsPayments(scope, business.id, !isPaused);
    await refreshCodes();
  });
  const replace = useAction(async () => {
    const isConfirmed = await scope.services.dialogs.confirm({
      title: 'Replace your QR code?',
      message:
        'Printed and shared copies of this code stop working straight away. Fixed-amount codes stay as they are.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeCode(scope, business.id, openAmountCode.code);
    showToast(scope.services, 'The old code no longer works. Print the new one.');
  });

  return (
    <>
      <SectionHeader title="Settings" />
      <ErrorBanner message={pause.errorText ?? replace.errorText} />
      <RowGroup>
        <SwitchRow
          icon={CirclePause}
          title="Pause payments"
          subtitle={isOnline ? 'Stops all your codes until you resume' : 'Needs a connection'}
          value={pause.isRunning ? isPauseRequested : !business.acceptsPayments}
          isDisabled={!isOnline}
          onChange={pause.run}
        />
        <ListRow
          icon={RefreshCw}
          title="Replace QR code"
          subtitle={isOnline ? "If a copy is somewhere it shouldn't be" : 'Needs a connection'}
          isDestructive
          onPress={isOnline ? replace.run : undefined}
        />
      </RowGroup>
    </>
  );
}

export function CodesScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const query = useBusinessCodes(businessId);
  return (
    <Screen title="QR code" onRefresh={query.refresh}>
      <QueryView query={query} skeleton={<CodeSkeleton />}>
        {(codes) => (
          <>
            <AvailabilityNotice business={codes.business} />
            <CodeCard codes={codes} merchantCode={codes.openAmountCode} />
            <FixedCodeList codes={codes} />
            <CodeSettings codes={codes} refreshCodes={query.refresh} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
