import { buildQrPayload, formatMerchantCode } from '@halal/domain/merchant-codes';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES, RADIUS } from '../../ui/theme.ts';

// Scanners expect dark modules on a light ground, so these ignore the theme.
const MODULE_COLOR = '#14201C';
const BACKGROUND_COLOR = '#FFFFFF';

/** Fractions of the width. The quiet zone is the four modules that ISO 18004 asks for. */
const QUIET_ZONE_RATIO = 0.14;
export const QR_HEIGHT_RATIO = 1.12;
const FONT_SIZE_RATIO = 0.105;
const BASELINE_RATIO = 1.035;

interface QrImageProps {
  code: string;
  width: number;
  ref?: Ref<Svg>;
}

/** The QR code with the typeable code beneath, as one drawing so that a shared or printed copy has both. */
export function QrImage({ code, width, ref }: QrImageProps): ReactNode {
  const height = Math.round(width * QR_HEIGHT_RATIO);
  return (
    <View accessible role="img" aria-label={`QR code ${formatMerchantCode(code)}`} style={styles.frame}>
      <Svg ref={ref} width={width} height={height}>
        <Rect width={width} height={height} fill={BACKGROUND_COLOR} />
        {/* On iOS and Android a nested Svg leaves its clip and scale on later siblings, unless a group restores them. */}
        <G>
          <QRCode
            value={buildQrPayload(code)}
            size={width}
            quietZone={width * QUIET_ZONE_RATIO}
            color={MODULE_COLOR}
            backgroundColor={BACKGROUND_COLOR}
          />
        </G>
        <SvgText
          x={width / 2}
          y={width * BASELINE_RATIO}
          textAnchor="middle"
          fontFamily={`${FONT_FAMILIES.extraBold}, sans-serif`}
          fontSize={width * FONT_SIZE_RATIO}
          fill={MODULE_COLOR}
        >
          {formatMerchantCode(code)}
        </SvgText>
      </Svg>
    </View>
  );
}

/** Resolves with the drawing of a mounted `QrImage` as a base64 PNG, at the screen's resolution. */
export function capturePng(image: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!image) reject(new Error('QrImage is not mounted'));
    image?.toDataURL((base64?: string) => {
      // iOS calls back without an argument when it cannot draw, and may break the base64 text into lines.
      if (base64) resolve(base64.replace(/\s/g, ''));
      else reject(new Error('Svg.toDataURL returned no image'));
    });
  });
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: 'hidden', alignSelf: 'center' } });
