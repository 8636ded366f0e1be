import { useState } from 'react';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

/** A labelled text input. `ref` and other props go to the TextInput. */
export function TextField({ label, error, hint, onFocus, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
