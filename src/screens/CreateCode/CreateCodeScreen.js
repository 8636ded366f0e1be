import { AddCodeGuard } from '../../components/AddCodeGuard';
import { Button } from '../../components/Button';
import { CodeLabelField } from '../../components/CodeLabelField';
import { FormScreen } from '../../components/FormScreen';
import { FormSection } from '../../components/FormSection';
import { FormTextField } from '../../components/FormTextField';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { CodePreview } from './CodePreview';
import { SymbologyPicker } from './SymbologyPicker';
import { useCodeForm } from './useCodeForm';

const TITLE = 'Create code';

function CreateCodeForm({ returnId }) {
  const form = useCodeForm(returnId);
  const { hint, isLinear, isNumeric } = SYMBOLOGIES[form.symbology];
  const saveButton = (
    <Button
      label="Save"
      isDisabled={!form.isValid}
      isBusy={form.isSaving}
      onPress={form.submitCode}
    />
  );
  return (
    <FormScreen title={TITLE} actions={saveButton}>
      <FormSection title="Type" icon="shape-outline">
        <SymbologyPicker control={form.control} />
      </FormSection>
      <FormSection title="Code" icon="qrcode">
        <FormTextField
          control={form.control}
          name="text"
          label="Code text"
          hint={hint}
          error={form.textError}
          // A single-line input would silently replace the line breaks of pasted text.
          multiline
          submitBehavior={isLinear ? 'blurAndSubmit' : 'newline'}
          keyboardType={isNumeric ? 'number-pad' : 'default'}
          autoCapitalize={form.symbology === 'code39' ? 'characters' : 'none'}
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          onFocus={() => form.setIsTyping(true)}
          onBlur={() => form.setIsTyping(false)}
        />
        <CodePreview symbology={form.symbology} symbol={form.symbol} status={form.previewStatus} />
        <CodeLabelField control={form.control} onSubmit={form.submitCode} />
      </FormSection>
    </FormScreen>
  );
}

export function CreateCodeScreen({ route }) {
  const { returnId } = route.params;
  return (
    <AddCodeGuard returnId={returnId} title={TITLE}>
      <CreateCodeForm returnId={returnId} />
    </AddCodeGuard>
  );
}
