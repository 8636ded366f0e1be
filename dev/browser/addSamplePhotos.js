import { PICKER_CACHE_DIRECTORY } from '../../src/constants/photos';
import { addItemPhotos } from '../../src/store/photoThunks';
import { drawSamplePhoto } from './drawSamplePhoto';
import { writeCacheBlob } from './writeCacheBlob';

/** A thunk that adds one drawn photo for each of `subjects`, which are in SAMPLE_SUBJECTS. */
export function addSamplePhotos(returnId, subjects) {
  return async (dispatch, _getState, { services }) => {
    const images = await Promise.all(
      subjects.map(async (subject) => {
        const blob = await drawSamplePhoto(subject);
        const uri = await writeCacheBlob(services.files, PICKER_CACHE_DIRECTORY, blob);
        return { uri, mimeType: blob.type };
      }),
    );
    await dispatch(addItemPhotos({ returnId, images }));
  };
}
