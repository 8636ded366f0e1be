import { getDocumentAsync } from 'expo-document-picker';
import { storePickedDocument } from '../fakes/fakeDocumentPicker';

/** Opens the browser's file chooser and copies the chosen file into `files`. */
export function createBrowserDocumentPicker(files) {
  return {
    async pickDocument() {
      const result = await getDocumentAsync({ base64: false });
      if (result.canceled) {
        return null;
      }
      const [{ name, file, uri }] = result.assets;
      URL.revokeObjectURL(uri);
      return storePickedDocument(files, { name, bytes: new Uint8Array(await file.arrayBuffer()) });
    },
  };
}
