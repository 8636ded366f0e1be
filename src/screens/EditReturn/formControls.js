/** TextInput props that make the keyboard's Next key move to the field `name`. */
export function getNextKeyProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}

/** Sets a field from a chip or picker, then validates `validatedNames`, which depend on it. */
export function setFieldValue(form, name, value, validatedNames = [name]) {
  form.setValue(name, value, { shouldDirty: true });
  form.trigger(validatedNames);
}
