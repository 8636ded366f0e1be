import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

export const documentPicker = {
  /**
   * Resolves to `{ uri, name, byteCount, isTemporaryCopy }`, or null after a cancel.
   * `byteCount` is null when the provider does not know it. The caller deletes a temporary copy;
   * any other `uri` is the user's own file.
   */
  async pickDocument() {
    const result = await getDocumentAsync({
      // Android providers label zip files inconsistently, and a filter would disable those files.
      type: '*/*',
      // Both platforms would make this copy on the main thread.
      copyToCacheDirectory: false,
    });
    if (result.canceled) {
      return null;
    }
    const [{ uri, name, size }] = result.assets;
    // iOS opens the picker with asCopy. Android returns a content URI.
    return { uri, name, byteCount: size ?? null, isTemporaryCopy: Platform.OS === 'ios' };
  },
};
