import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** Stands in for the camera: type a code, or use a USB scanner, and press Enter. */
export function ScannerView({ isTorchOn, onScan, style }) {
  const [code, setCode] = useState('');

  function submitCode() {
    setCode('');
    onScan(code);
  }

  return (
    <View style={[style, styles.camera, isTorchOn && styles.lit]}>
      <TextInput
        testID="scanner-code"
        aria-label="Code in view"
        placeholder="Code, then Enter"
        autoFocus
        blurOnSubmit={false}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center' },
  lit: { backgroundColor: 'slategray' },
  input: {
    width: '72%',
    padding: 12,
    fontSize: 16,
    borderRadius: 8,
    backgroundColor: 'white',
  },
});
