import type { MerchantCode } from '@halal/contracts/merchant-codes';
import { formatMerchantCode } from '@halal/domain/merchant-codes';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type Svg from 'react-native-svg';
import { useAction } from '../../data/use-action.ts';
import { useServices } from '../../device/services.ts';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { ErrorBanner } from '../../ui/banner.tsx';
import { HeroCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { describeFixedAmount, renderCounterCard } from './counter-card.ts';
import { capturePng, QrImage } from './qr-image.tsx';
import type { BusinessCodes } from './queries.ts';

const QR_WIDTH = 232;

export function CodeHeading({ codes, merchantCode }: CodeCardProps): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="section" color="onHero" isCentered>
        {codes.business.name}
      </Text>
      <Text color="onHeroMuted" isCentered>
        {describeFixedAmount(merchantCode, codes.currency) ?? 'Scan to pay any amount'}
      </Text>
    </Column>
  );
}

interface CodeCardProps {
  codes: BusinessCodes;
  merchantCode: MerchantCode;
}

/** A merchant code with the ways to put it in front of customers. */
export function CodeCard({ codes, merchantCode }: CodeCardProps): ReactNode {
  const { sharing } = useServices();
  const imageRef = useRef<Svg>(null);
  const { business, currency } = codes;
  const { code } = merchantCode;

  const share = useAction(async () => {
    const content = await capturePng(imageRef.current);
    await sharing.shareFile({
      name: `pay-${formatMerchantCode(code)}.png`,
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    });
  });
  const print = useAction(async () => {
    const qrPngBase64 = await capturePng(imageRef.current);
    await sharing.printHtml(
      renderCounterCard({
        businessName: business.name,
        amountText: describeFixedAmount(merchantCode, currency),
        qrPngBase64,
      }),
    );
  });

  return (
    <>
      <HeroCard style={styles.card}>
        <CodeHeading codes={codes} merchantCode={merchantCode} />
        <QrImage ref={imageRef} code={code} width={QR_WIDTH} />
      </HeroCard>
      <ActionTileRow>
        <ActionTile
          label="Full screen"
          icon={Maximize2}
          onPress={() => router.push(`/owner/${business.id}/counter/${code}`)}
        />
        <ActionTile label="Share image" icon={Share} onPress={share.run} />
        <ActionTile label="Print card" icon={Printer} onPress={print.run} />
      </ActionTileRow>
      <ErrorBanner message={share.errorText && "The image couldn't be shared. Please try again."} />
      <ErrorBanner message={print.errorText && "The card wasn't printed. You can try again, or share the image."} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, paddingBottom: 24 } });
