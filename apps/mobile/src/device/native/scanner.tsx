import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerService, ScannerViewProps } from '../services.ts';
import { toPermissionStatus } from './permissions.ts';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: ScannerService = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
