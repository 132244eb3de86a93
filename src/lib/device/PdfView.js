import Pdf from 'react-native-pdf';

/** Needs explicit dimensions: without them the native view can stay blank. */
export function PdfView({ uri, width, height, onLoad, onError }) {
  return (
    <Pdf
      source={{ uri }}
      style={{ width, height, backgroundColor: 'transparent' }}
      onLoadComplete={onLoad}
      onError={onError}
    />
  );
}
