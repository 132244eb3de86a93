import { useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from './IconButton';
import { EyeIcon, EyeOffIcon } from './icons';
import { TextField } from './TextField';

/** A TextField bound to a form. `secretName` hides the text behind a toggle. */
export function FormField({ control, name, secretName, ...fieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      secureTextEntry={Boolean(secretName) && !isRevealed}
      accessory={
        secretName && (
          <IconButton
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            label={`${isRevealed ? 'Hide' : 'Show'} ${secretName}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...fieldProps}
    />
  );
}
