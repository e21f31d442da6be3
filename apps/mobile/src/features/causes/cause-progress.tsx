import type { Cause } from '@halal/contracts/causes';
import { formatMoney } from '@halal/domain/money';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';

const WITHOUT_ZERO_FRACTION = { omitZeroFraction: true };

/** `children` sits at the end of the line of amounts. */
export function CauseProgress({ cause, children }: { cause: Cause; children?: ReactNode }): ReactNode {
  const { title, raisedMinor, goalMinor, currency } = cause;
  return (
    <Column gap={10}>
      <ProgressBar fraction={raisedMinor / goalMinor} accessibilityLabel={`Progress of ${title}`} />
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="textMuted">
            <Text variant="rowTitle">{formatMoney(raisedMinor, currency, WITHOUT_ZERO_FRACTION)}</Text>
            {` of\u00A0${formatMoney(goalMinor, currency, WITHOUT_ZERO_FRACTION)}`}
          </Text>
        </Column>
        {children}
      </Row>
    </Column>
  );
}
