import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  // expo-sharing shares only files.
  shareText: (text) => Share.share({ message: text }),
  /** Android reads `mimeType` and `title`; iOS reads `uti`. */
  shareFile: (uri, { mimeType, uti, title }) =>
    shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title }),
};
