import { useDispatch } from 'react-redux';
import { CodeLabelForm } from '../../components/CodeLabelForm';
import { Sheet } from '../../components/Sheet';
import { renameCode } from '../../store/codeThunks';

export function RenameCodeSheet({ code, onClose }) {
  const dispatch = useDispatch();

  function saveLabel(label) {
    dispatch(renameCode(code.id, label));
    onClose();
  }

  return (
    <Sheet title="Rename code" onClose={onClose}>
      <CodeLabelForm
        initialLabel={code.label}
        secondaryAction={{ label: 'Cancel', onPress: onClose }}
        onSave={saveLabel}
      />
    </Sheet>
  );
}
