import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useSyncController } from '../context/SyncContext';
import { selectPhotoDownloadCount } from '../store/syncStatusSlice';

/**
 * Returns the URI of the photo's file. While the file is missing, it returns null and asks sync for
 * a download. `photo` is undefined when the record has not arrived.
 */
export function usePhotoFile(photo) {
  const { files } = useServices();
  const syncController = useSyncController();
  // Both values are unused. They cause a render after a download, and on coming back from a
  // backup restore.
  useSelector((state) => selectPhotoDownloadCount(state, photo?.id));
  useIsFocused();

  const uri = photo ? files.getDocumentUri(photo.localPath) : null;
  const hasFile = uri !== null && files.hasFile(uri);
  const missingPhotoId = hasFile ? undefined : photo?.id;

  useEffect(() => {
    if (missingPhotoId) {
      syncController.requestPhotoDownload(missingPhotoId);
    }
  }, [missingPhotoId, syncController]);

  return hasFile ? uri : null;
}
