import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import * as z from 'zod/mini';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../components/account/fields';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { ErrorBanner } from '../../components/layout/ErrorBanner';
import { PromptDialog } from '../../components/layout/PromptDialog';
import { showSuccessToast } from '../../components/layout/ToastHost';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { commonStyles } from '../../components/ui/common-styles';
import { FormField } from '../../components/ui/FormField';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { colors, radii, spacing } from '../../components/ui/theme';
import { useSession } from '../../contexts/session-context';

const { schema: emailSchema, ...emailProps } = EMAIL_FIELD;
const { schema: passwordSchema, ...passwordProps } = PASSWORD_FIELD;
const resolver = zodResolver(
  z.object({ email: emailSchema, password: passwordSchema }),
);

function Brand() {
  return (
    <View style={styles.brand}>
      <View style={styles.mark}>
        <BrandMark size={38} />
      </View>
      <Text variant="title" role="heading">
        Stockwalk
      </Text>
      <Text tone="neutral" style={commonStyles.centeredText}>
        Stock audits, with or without signal
      </Text>
    </View>
  );
}

export function SignInScreen() {
  const signIn = useSession(state => state.signIn);
  const sendPasswordReset = useSession(state => state.sendPasswordReset);
  const { runAction, isRunning, error } = useAsyncAction();
  const [isResetting, setIsResetting] = useState(false);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver,
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) =>
    runAction(() => signIn(email, password)),
  );

  async function requestReset(email) {
    await sendPasswordReset(email);
    showSuccessToast(`If ${email} has an account, a reset link is on its way.`);
  }

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <ScrollBody style={styles.content}>
          <Brand />
          <Card style={styles.form}>
            <FormField
              control={control}
              name="email"
              testID="email"
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
              {...emailProps}
            />
            <FormField
              control={control}
              name="password"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
              {...passwordProps}
            />
            <ErrorBanner error={error} />
            <Button
              testID="sign-in"
              label="Sign in"
              loading={isRunning}
              onPress={submitForm}
            />
            <Button
              variant="ghost"
              label="Forgot password?"
              onPress={() => setIsResetting(true)}
            />
          </Card>
        </ScrollBody>
      </KeyboardAvoidingView>
      {isResetting && (
        <PromptDialog
          title="Reset your password"
          message="We will e-mail you a link to choose a new one."
          field={EMAIL_FIELD}
          initialValue={getValues('email')}
          submitLabel="Send link"
          onSubmit={requestReset}
          onDismiss={() => setIsResetting(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  brand: {
    alignItems: 'center',
    gap: spacing.tiny,
    marginBottom: spacing.small,
  },
  mark: {
    padding: 14,
    marginBottom: spacing.tiny,
    borderRadius: radii.pill,
    borderWidth: 7,
    borderColor: colors.border,
    backgroundColor: colors.primary,
  },
  form: { borderRadius: radii.form, padding: 20, paddingBottom: spacing.small },
});
