import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button, ButtonRow } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { ErrorBanner } from './ErrorBanner';

// The form's state lives inside the portal. Outside, each keystroke would
// reach the input one render late and move the cursor.
function PromptForm({
  field: { schema, ...fieldProps },
  initialValue = '',
  submitLabel,
  submitVariant,
  onSubmit,
  onDismiss,
}) {
  const { runAction, isRunning, error } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const submitForm = handleSubmit(({ value }) =>
    runAction(async () => {
      await onSubmit(value);
      onDismiss();
    }),
  );
  return (
    <>
      <FormField
        control={control}
        name="value"
        autoFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onDismiss} />
        <Button
          variant={submitVariant}
          label={submitLabel}
          loading={isRunning}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
}

/** Asks for one value, and stays open with the error if `onSubmit` rejects. */
export function PromptDialog({ title, message, children, ...formProps }) {
  return (
    <Dialog
      isForm
      title={title}
      message={message}
      onDismiss={formProps.onDismiss}
    >
      <PromptForm key={formProps.field.label} {...formProps} />
      {children}
    </Dialog>
  );
}
