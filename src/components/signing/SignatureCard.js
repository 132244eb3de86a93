import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkStore } from '../../contexts/work-context';
import { SIGNER_LABELS } from '../../lib/audit/format';
import { MAX_PRINTED_NAME_LENGTH } from '../../lib/audit/limits';
import { showErrorToast } from '../layout/ToastHost';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { commonStyles } from '../ui/common-styles';
import { EraserIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/theme';
import { SignaturePad } from './SignaturePad';

export const SignatureCard = memo(function SignatureCard({
  signerRole,
  signature,
}) {
  const { addStroke, clearSignatures, setPrintedName } =
    useWorkStore().getState();
  const title = `${SIGNER_LABELS[signerRole]}'s signature`;
  const saveStroke = useCallback(
    strokePath => {
      try {
        addStroke(signerRole, strokePath);
      } catch (error) {
        showErrorToast(error);
      }
    },
    [addStroke, signerRole],
  );
  return (
    <Card testID={`signature-card-${signerRole}`}>
      <View style={[commonStyles.row, styles.heading]}>
        <Text
          variant="cardTitle"
          role="heading"
          aria-level={2}
          style={commonStyles.fill}
        >
          {title}
        </Text>
        <Button
          variant="ghost"
          icon={EraserIcon}
          label="Clear"
          onPress={() => clearSignatures([signerRole])}
        />
      </View>
      <SignaturePad
        testID={`signature-pad-${signerRole}`}
        label={`${title} pad`}
        pathData={signature.pathData}
        onStroke={saveStroke}
      />
      <TextField
        testID={`printed-name-${signerRole}`}
        label="Printed name"
        value={signature.printedName}
        maxLength={MAX_PRINTED_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={name => setPrintedName(signerRole, name)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.small },
});
