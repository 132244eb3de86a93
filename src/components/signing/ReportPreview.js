import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/account-context';
import { useFileUri } from '../hooks/useFileUri';
import { FullScreenMessage } from '../layout/FullScreenMessage';
import { colors } from '../ui/theme';

export function ReportPreview({ report }) {
  const { PdfView } = useAccount().services;
  const uri = useFileUri(report.localPath);
  const [layout, setLayout] = useState(null);
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <FullScreenMessage
        tone="warning"
        title="The preview did not open"
        message="Share the report to open it in another app."
      />
    );
  }
  return (
    <View
      testID={status === 'shown' ? 'report-preview' : 'report-loading'}
      style={styles.frame}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {uri && layout?.width > 0 && (
        <PdfView
          uri={uri}
          width={layout.width}
          height={layout.height}
          onLoad={() => setStatus('shown')}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
});
