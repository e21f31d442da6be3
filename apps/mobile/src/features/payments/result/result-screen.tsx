import { formatDecimalAmount, formatMoney } from '@halal/domain/money';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '../../../data/scope.ts';
import { useAppStatus, useIsOnline } from '../../../device/hooks.ts';
import { useServices } from '../../../device/services.ts';
import { OfflineBanner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { useIsAppCovered } from '../../lock/use-lock-cover.ts';
import { getAttemptsStore, resendAttempt, updateAttempt, type Attempt } from '../../transactions/attempts.ts';
import { explainStatus, FAILURE_TEXTS, getPayeeName } from '../../transactions/descriptions.ts';
import { REFUSAL_TEXTS } from '../error-texts.ts';
import { ResultLayout } from './result-layout.tsx';
import { SuccessResult } from './success-result.tsx';
import { useAttemptStatus, type AttemptStatus } from './use-attempt-status.ts';

const FINAL_STATUSES: AttemptStatus[] = ['succeeded', 'failed', 'refunded'];

function describeAttempt({ request, payee, currency }: Attempt): { payeePrefix: string; payeeName: string } {
  return { payeePrefix: `${formatMoney(request.amountMinor, currency)} to`, payeeName: getPayeeName(payee) };
}

function leaveResult({ request }: Attempt): void {
  router.dismissTo(request.type === 'donation' ? '/give' : '/');
}

/** Returns to the amount, from which the next confirmation takes a new key. */
function reopenAmount({ request, currency }: Attempt): void {
  const path = request.type === 'payment' ? `/pay/${request.qrCode}` : `/donate/${request.causeId}`;
  router.replace(`${path}?amount=${formatDecimalAmount(request.amountMinor, currency)}`);
}

function PendingResult({ attempt, isSending }: { attempt: Attempt; isSending: boolean }): ReactNode {
  const { links } = useServices();
  const checkoutUrl = attempt.transaction?.checkoutUrl;
  const footer = (
    <>
      <OfflineBanner message="You're offline. We'll check on this payment when you're connected again." />
      {checkoutUrl && (
        <Button label="Open the payment page" icon={ExternalLink} onPress={() => links.openBrowser(checkoutUrl)} />
      )}
      <Button label="Close" variant="secondary" onPress={() => leaveResult(attempt)} />
    </>
  );
  const layoutProps = { footer, ...describeAttempt(attempt) };

  if (isSending)
    return <ResultLayout tone="brand" title="Sending" message="This usually takes a moment." {...layoutProps} />;
  if (checkoutUrl) {
    return (
      <ResultLayout
        tone="accent"
        icon={CreditCard}
        title="One more step"
        message="Finish paying on the secure payment page. Once you have, this screen updates by itself."
        {...layoutProps}
      />
    );
  }
  return (
    <ResultLayout
      tone="accent"
      title="Processing"
      message="You can leave this screen. Don't pay again: we'll tell you as soon as it's confirmed."
      {...layoutProps}
    />
  );
}

function FailedResult({ attempt }: { attempt: Attempt }): ReactNode {
  const { transaction, refusalCode = '' } = attempt;
  const { title, message } = transaction?.failureReason
    ? FAILURE_TEXTS[transaction.failureReason]
    : {
        title: 'Not paid',
        message: `${REFUSAL_TEXTS[refusalCode] ?? "We couldn't accept this payment."} You haven't been charged.`,
      };
  const footer = (
    <>
      <Button label="Try again" onPress={() => reopenAmount(attempt)} />
      <Button label="Close" variant="secondary" onPress={() => leaveResult(attempt)} />
    </>
  );
  return (
    <ResultLayout
      tone="danger"
      icon={X}
      title={title}
      message={(transaction?.refund && explainStatus(transaction)) ?? message}
      footer={footer}
      {...describeAttempt(attempt)}
    />
  );
}

function NotReceivedResult({ attempt }: { attempt: Attempt }): ReactNode {
  const scope = useUserScope();
  const isOnline = useIsOnline();

  function dismissAttempt(): void {
    updateAttempt(scope, attempt.idempotencyKey, { isAcknowledged: true });
    leaveResult(attempt);
  }

  const footer = (
    <>
      <Button label="Send it again" isDisabled={!isOnline} onPress={() => resendAttempt(scope, attempt)} />
      <Button label="Close" variant="secondary" onPress={dismissAttempt} />
    </>
  );
  return (
    <ResultLayout
      tone="info"
      icon={CloudOff}
      title="It didn't reach us"
      message="We have no record of this payment, so you haven't been charged. Sending it again can't charge you twice."
      footer={footer}
      {...describeAttempt(attempt)}
    />
  );
}

function AttemptResult({ attempt }: { attempt: Attempt }): ReactNode {
  const scope = useUserScope();
  const status = useAttemptStatus(attempt);
  const { idempotencyKey, transaction, isAcknowledged } = attempt;
  const isCovered = useIsAppCovered();
  const isVisible = useAppStatus() === 'active' && !isCovered;

  useEffect(() => {
    if (isAcknowledged || !isVisible || !FINAL_STATUSES.includes(status)) return;
    scope.services.playHaptic(status === 'succeeded' ? 'success' : 'error');
    updateAttempt(scope, idempotencyKey, { isAcknowledged: true });
  }, [scope, idempotencyKey, status, isAcknowledged, isVisible]);

  if (transaction?.status === 'succeeded')
    return <SuccessResult transaction={transaction} onDone={() => leaveResult(attempt)} />;
  if (transaction?.status === 'refunded') return <Redirect href={`/transactions/${transaction.id}`} />;
  if (status === 'failed') return <FailedResult attempt={attempt} />;
  if (status === 'notReceived') return <NotReceivedResult attempt={attempt} />;
  return <PendingResult attempt={attempt} isSending={status === 'sending'} />;
}

export function ResultScreen(): ReactNode {
  const { key } = useLocalSearchParams<{ key: string }>();
  const attempt = useStore(getAttemptsStore(useUserScope()), ({ attempts }) =>
    attempts.find(({ idempotencyKey }) => idempotencyKey === key),
  );
  return attempt ? <AttemptResult attempt={attempt} /> : <Redirect href="/transactions" />;
}
