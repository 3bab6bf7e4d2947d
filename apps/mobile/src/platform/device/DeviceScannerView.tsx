import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerViewProps } from '../mapServices.ts';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'upc_a'],
};

export function DeviceScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}
