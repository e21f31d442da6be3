import type { ApiClient } from '@halal/contracts/client';
import type { PayoutDetails } from '@halal/contracts/payout-details';
import { Button, Text } from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../api/use-action.ts';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { Card } from '../../ui/page.tsx';

interface PayoutDetailsCardProps {
  maskedAccount?: string | null;
  reveal: (client: ApiClient) => Promise<PayoutDetails>;
}

/** Each fetch is audited, so the details are fetched only on request, and are neither cached nor revalidated. */
export function PayoutDetailsCard({ maskedAccount, reveal }: PayoutDetailsCardProps): ReactNode {
  const [details, setDetails] = useState<PayoutDetails | null>(null);
  const runner = useAction();

  async function toggleDetails(): Promise<void> {
    if (details) setDetails(null);
    else await runner.run(async (client) => setDetails(await reveal(client)));
  }

  return (
    <Card
      title="Payout account"
      actions={
        <Button
          variant="default"
          size="xs"
          flex="none"
          leftSection={details ? <EyeOff size={14} /> : <Eye size={14} />}
          loading={runner.isRunning}
          onClick={toggleDetails}
        >
          {details ? 'Hide details' : 'Show details'}
        </Button>
      }
    >
      {details ? (
        <FactList>
          <Fact label="Account holder">{details.accountHolder}</Fact>
          <Fact label="Account number">{details.accountNumber}</Fact>
          <Fact label="Bank code">{details.bankCode}</Fact>
        </FactList>
      ) : (
        <>
          {maskedAccount && <Text fw={600}>{maskedAccount}</Text>}
          <Text c="dimmed">Each look at the full details is recorded in the audit log.</Text>
        </>
      )}
    </Card>
  );
}
