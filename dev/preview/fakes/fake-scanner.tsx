import type { ScannerViewProps } from '@halal/mobile/src/device/services.ts';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FakeDevice } from './fake-device.ts';

/** Shows a plain background, and exposes `onScan` as the device's `scanCode`. */
export function createFakeScannerView(device: FakeDevice): ComponentType<ScannerViewProps> {
  return function FakeScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
    useEffect(() => {
      device.setState({ scanCode: onScan });
      return () => device.setState({ scanCode: null });
    }, [onScan]);
    return (
      <View testID="camera" style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#9A8F7C' : '#4A463E' }]} />
    );
  };
}
