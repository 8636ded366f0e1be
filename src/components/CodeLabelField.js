import { validateTextLength } from '../domain/textRules';
import { FormTextField } from './FormTextField';

const LABEL_RULES = { validate: (text) => validateTextLength('label', text) };

/** The `label` field of a code form. */
export function CodeLabelField({ control, onSubmit }) {
  return (
    <FormTextField
      control={control}
      name="label"
      rules={LABEL_RULES}
      label="Label (optional)"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
