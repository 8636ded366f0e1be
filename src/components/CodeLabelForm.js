import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { CodeLabelField } from './CodeLabelField';
import { Columns } from './Columns';

/** A sheet's label field with Save. `secondaryAction` is `{ label, onPress }`. */
export function CodeLabelForm({ initialLabel = '', secondaryAction, isBusy = false, onSave }) {
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { label: initialLabel },
  });
  const submit = handleSubmit(({ label }) => onSave(label));
  return (
    <>
      <CodeLabelField control={control} onSubmit={isBusy ? undefined : submit} />
      <Columns>
        <Button variant="secondary" {...secondaryAction} />
        <Button label="Save" isBusy={isBusy} onPress={submit} />
      </Columns>
    </>
  );
}
