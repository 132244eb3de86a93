import { CameraView } from 'expo-camera';

const SCANNER_SETTINGS = {
  barcodeTypes: [
    'qr',
    'code39',
    'code128',
    'ean13',
    'ean8',
    'upc_a',
    'datamatrix',
  ],
};

/** Calls `onScan(code)` for every frame that shows a code. */
export function ScannerView({ isTorchOn, onScan, onError, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
