import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatQuantity } from '../../../ui/format.ts';
import { Column } from '../../../ui/layout.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsCompactWindow } from '../use-compact-window.ts';

const MAX_LARGE_AMOUNT_LENGTH = 9;

interface AmountDisplayProps {
  /** What a fixed amount is for. */
  label?: string | null;
  amountText: string;
  isZero: boolean;
  /** Names the limit that the amount is outside of. It replaces the points. */
  limitText: string | undefined;
  isAboveLimit: boolean;
  points: number;
}

export function AmountDisplay({
  label,
  amountText,
  isZero,
  limitText,
  isAboveLimit,
  points,
}: AmountDisplayProps): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <Column gap={2} style={styles.display}>
      {label ? (
        <Text variant="rowTitle" color="textMuted" isCentered>
          {label}
        </Text>
      ) : null}
      <Text
        variant={isCompact || amountText.length > MAX_LARGE_AMOUNT_LENGTH ? 'amount' : 'amountLarge'}
        color={isZero ? 'textMuted' : 'text'}
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amountText}
      </Text>
      <Column style={styles.note}>
        {limitText !== undefined && (
          <Text variant="captionStrong" color={isAboveLimit ? 'danger' : 'textMuted'} aria-live="polite" isCentered>
            {limitText}
          </Text>
        )}
        {limitText === undefined && points > 0 && (
          <Tag tone="accent" icon={Sparkles} label={`You'll earn ${formatQuantity(points, 'point')}`} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  note: { minHeight: 24, justifyContent: 'center' },
});
