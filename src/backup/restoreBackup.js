import { RECORD_KINDS } from '../constants/records';
import { buildLocalPath } from '../domain/photoPaths';
import { isLiveRecord } from '../domain/records';
import { mergeRecords } from '../store/mergeRecords';
import { selectPhoto } from '../store/photoSelectors';
import { saveRecords } from '../store/saveRecords';
import { flushWrites } from '../store/storageThunks';
import { forEachInSlices, runAndYield, splitIntoBatches } from '../store/timeSlicing';
import { BackupError, toBackupError } from './BackupError';
import { getPhotoUri } from './photoFiles';
import { getChosenChanges, planRestore, summarizeChanges } from './planRestore';

const SAVE_BATCH_SIZE = 250;

const countRecords = (recordsByKind) =>
  RECORD_KINDS.reduce((sum, kind) => sum + recordsByKind[kind].length, 0);

const countSteps = ({ copiedPhotos, mergedRecords, undeletedRecords }) =>
  copiedPhotos.length + countRecords(mergedRecords) + countRecords(undeletedRecords);

function addDeviceOnlyFields(kind, record) {
  return kind === 'itemPhotos'
    ? { ...record, localPath: buildLocalPath(record.cloudAssetRef), uploadState: 'pending' }
    : record;
}

function storeRecords({ mergedRecords, undeletedRecords }, task) {
  return async (dispatch, getState) => {
    let reportedCount = 0;
    function onProgress(comparedCount) {
      task.addProgress(comparedCount - reportedCount);
      reportedCount = comparedCount;
    }
    await dispatch(mergeRecords(mergedRecords, { onProgress }));

    for (const kind of RECORD_KINDS) {
      for (const batch of splitIntoBatches(undeletedRecords[kind], SAVE_BATCH_SIZE)) {
        // Sync can deliver a newer live version between two batches.
        const records = batch
          .filter((record) => !isLiveRecord(getState()[kind][record.id]))
          .map((record) => addDeviceOnlyFields(kind, record));
        await runAndYield(() => dispatch(saveRecords({ [kind]: records })));
        task.addProgress(batch.length);
      }
    }
  };
}

/** Merges a result of `readBackup` into the store. Resolves to `summarizeChanges`' result. */
export function restoreBackup(backup, { includesDeletedReturns }, task) {
  return async (dispatch, getState, { services: { files } }) => {
    task.startPhase('restoring');
    // Planned again, because sync may have changed the store since the preview.
    const plan = await planRestore(getState(), backup, files);
    const changeSets = getChosenChanges(plan, includesDeletedReturns);
    const copiedPhotos = changeSets.flatMap((changeSet) => changeSet.copiedPhotos);
    task.startPhase(
      'restoring',
      changeSets.reduce((sum, changeSet) => sum + countSteps(changeSet), 0),
    );

    try {
      // Images go first, so that no record is stored without its file.
      for (const photo of copiedPhotos) {
        await files.moveFile(backup.imageUris.get(photo.id), getPhotoUri(files, photo));
        await task.advance(1);
      }
      for (const changeSet of changeSets) {
        await dispatch(storeRecords(changeSet, task));
      }
    } catch (error) {
      throw toBackupError(error, files);
    } finally {
      await forEachInSlices(copiedPhotos, (photo) => {
        if (!selectPhoto(getState(), photo.id)) {
          files.deleteFile(getPhotoUri(files, photo));
        }
      });
    }

    try {
      await dispatch(flushWrites());
    } catch (error) {
      throw new BackupError('notSaved', error.message);
    }
    return summarizeChanges(changeSets);
  };
}
