import type { MerchantCode } from '@halal/contracts/merchant-codes';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { StaleNotice } from '../../ui/query-view.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { StarPattern } from '../../ui/star.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { NewPaymentsCard } from '../received-payments/new-payments-card.tsx';
import { useLiveDashboard } from '../received-payments/use-live-dashboard.ts';
import { AvailabilityNotice } from './availability-notice.tsx';
import { CodeHeading } from './code-card.tsx';
import { MissingCodeState } from './code-states.tsx';
import { CounterDisplayMode } from './counter-display-mode.tsx';
import { QR_HEIGHT_RATIO, QrImage } from './qr-image.tsx';
import { findCode, useBusinessCodes, type BusinessCodes } from './queries.ts';

const MIN_QR_WIDTH = 120;
const MAX_QR_WIDTH = 420;
const QR_MARGIN = 28;

/** Shrinks when payments or notices need the room, so that the whole code stays in view for the next customer. */
function ShrinkingQrImage({ code }: { code: string }): ReactNode {
  const maxWidth = Math.min(MAX_QR_WIDTH, useWindowDimensions().width - 2 * QR_MARGIN);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const width = Math.min(maxWidth, Math.max(MIN_QR_WIDTH, Math.floor(availableHeight / QR_HEIGHT_RATIO)));
  return (
    <View
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      style={[styles.qrArea, { height: maxWidth * QR_HEIGHT_RATIO }]}
    >
      <QrImage code={code} width={width} />
    </View>
  );
}

function CounterDisplay({ codes, merchantCode }: { codes: BusinessCodes; merchantCode: MerchantCode }): ReactNode {
  const { query, newPayments, dismissNewPayments } = useLiveDashboard(codes.business.id);
  const isFocused = useIsFocused();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor: colors.hero, paddingTop: top, paddingBottom: bottom }]}>
      {isFocused && <CounterDisplayMode />}
      <StarPattern />
      <View style={styles.header}>
        <IconButton icon={X} accessibilityLabel="Close" onPress={goBack} />
      </View>
      <View style={styles.content}>
        <CodeHeading codes={codes} merchantCode={merchantCode} />
        <ShrinkingQrImage code={merchantCode.code} />
        {newPayments.length === 0 && (
          <Text color="onHeroMuted" isCentered>
            Open Halal Directory and tap Pay.
          </Text>
        )}
      </View>
      <Column gap={8} style={styles.footer}>
        <StaleNotice query={query} />
        <AvailabilityNotice business={query.data?.business ?? codes.business} />
        {newPayments.length > 0 && (
          <View style={[styles.paymentOutline, { borderColor: colors.onHeroAccent }]}>
            <NewPaymentsCard payments={newPayments} onDismiss={dismissNewPayments} />
          </View>
        )}
      </Column>
    </View>
  );
}

/** The code as large as the phone allows, for a customer to scan, with each payment shown as it arrives. */
export function CounterScreen(): ReactNode {
  const { businessId, code } = useLocalSearchParams<{ businessId: string; code: string }>();
  const query = useBusinessCodes(businessId);
  const merchantCode = query.data && findCode(query.data, code);
  if (query.data && merchantCode) return <CounterDisplay codes={query.data} merchantCode={merchantCode} />;

  return (
    <Screen title="QR code">
      <MissingCodeState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  content: { flex: 1, justifyContent: 'center', gap: 16, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
  qrArea: { flexShrink: 1, minHeight: MIN_QR_WIDTH * QR_HEIGHT_RATIO },
  footer: { minHeight: 60, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  paymentOutline: { borderWidth: 2, borderRadius: RADIUS.hero + 2 },
});
