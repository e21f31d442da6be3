import { parseMerchantCode } from '@halal/domain/merchant-codes';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../device/services.ts';
import { ErrorBanner } from '../../../ui/banner.tsx';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { goBack } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { SCREEN_PADDING } from '../../../ui/theme.ts';

const FOREIGN_CODE_TEXT = "That isn't a Halal Directory payment code. Look for the one on the counter.";

interface CameraFeedProps {
  isTorchOn: boolean;
  onCode: (code: string) => void;
  onForeignCode: () => void;
}

/** Reports one merchant code per mount, although the camera reports a code in view many times a second. */
function CameraFeed({ isTorchOn, onCode, onForeignCode }: CameraFeedProps): ReactNode {
  const { scanner, playHaptic } = useServices();
  const hasCodeRef = useRef(false);
  const lastTextRef = useRef<string>(null);

  function handleScan(text: string): void {
    if (hasCodeRef.current || text === lastTextRef.current) return;
    lastTextRef.current = text;
    const code = parseMerchantCode(text);
    hasCodeRef.current = code !== null;
    playHaptic(code ? 'success' : 'error');
    if (code) onCode(code);
    else onForeignCode();
  }

  return <scanner.ScannerView isTorchOn={isTorchOn} onScan={handleScan} />;
}

interface ViewfinderProps {
  isCameraOn: boolean;
  onCode: (code: string) => void;
  onTypeCode: () => void;
}

export function Viewfinder({ isCameraOn, onCode, onTypeCode }: ViewfinderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);

  function handleCode(code: string): void {
    setHasForeignCode(false);
    setIsTorchOn(false);
    onCode(code);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }]}>
      {isCameraOn && <StatusBar style="light" />}
      {isCameraOn && (
        <CameraFeed isTorchOn={isTorchOn} onCode={handleCode} onForeignCode={() => setHasForeignCode(true)} />
      )}
      <Row style={[styles.aboveShade, styles.controls]}>
        <IconButton icon={X} variant="floating" accessibilityLabel="Close" onPress={goBack} />
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          variant="floating"
          accessibilityLabel={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Column gap={28} isFlexible style={styles.center}>
        <Column gap={6} style={styles.aboveShade}>
          <Text variant="title" color="onHero" role="heading" isCentered>
            Scan to pay
          </Text>
          <Text color="onHero" isCentered>
            Point at the code on the counter
          </Text>
        </Column>
        <View style={styles.frame} />
      </Column>
      <Column style={styles.aboveShade}>
        <View style={styles.error}>
          <ErrorBanner message={hasForeignCode ? FOREIGN_CODE_TEXT : null} />
        </View>
        <Button label="Type the code instead" icon={KeyboardIcon} variant="onDark" onPress={onTypeCode} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_PADDING, backgroundColor: 'black', overflow: 'hidden' },
  aboveShade: { zIndex: 1 },
  controls: { justifyContent: 'space-between' },
  center: { alignItems: 'center', justifyContent: 'center', paddingBottom: 64 },
  // Out of the layout flow, so that the frame does not move while the camera is being aimed.
  error: { position: 'absolute', start: 0, end: 0, bottom: '100%', paddingBottom: 12 },
  // The shadow's spread shades everything outside the frame.
  frame: {
    width: 256,
    height: 256,
    flexShrink: 1,
    borderRadius: 28,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 700px rgba(0, 0, 0, 0.55)',
  },
});
