import type { LiveDeal } from '@halal/contracts/discover';
import Copy from 'lucide-react-native/icons/copy';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../device/services.ts';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Photo } from '../../../ui/photo.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, useColors } from '../../../ui/theme.ts';
import { showToast } from '../../../ui/toast.tsx';
import { Touchable } from '../../../ui/touchable.tsx';

function DealCode({ code }: { code: string }): ReactNode {
  const services = useServices();
  const { surface } = useColors();

  async function copyCode(): Promise<void> {
    await services.sharing.copyText(code);
    showToast(services, 'Code copied');
  }

  return (
    <Touchable
      aria-label={`Copy code ${code}`}
      hitSlop={8}
      onPress={copyCode}
      style={[styles.code, { backgroundColor: surface }]}
    >
      <Text variant="tag" style={styles.codeText}>
        {code}
      </Text>
      <Icon source={Copy} size={13} color="textMuted" />
    </Touchable>
  );
}

export function DealPanel({ deal, endText }: { deal: LiveDeal; endText: string }): ReactNode {
  return (
    <Card tone="accent" style={styles.card}>
      {deal.photo ? (
        <Photo path={deal.photo} style={styles.photo} />
      ) : (
        <Icon source={TicketPercent} size={26} color="accent" />
      )}
      <Column gap={2} isFlexible>
        <Text variant="rowTitle">{deal.title}</Text>
        {deal.description !== '' && (
          <Text variant="caption" color="textMuted">
            {deal.description}
          </Text>
        )}
        <Row isWrapping style={styles.footer}>
          <Text variant="captionStrong" color="accent">
            {endText}
          </Text>
          {deal.code && <DealCode code={deal.code} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  photo: { width: 64, height: 64, borderRadius: RADIUS.input },
  footer: { justifyContent: 'space-between' },
  code: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  codeText: { flexShrink: 1 },
});
