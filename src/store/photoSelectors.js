import { createSelector } from '@reduxjs/toolkit';
import { MAX_PHOTOS_PER_RETURN } from '../constants/limits';
import { isLiveRecord } from '../domain/records';
import { selectPhotosOfReturn } from './recordSelectors';

/** Returns undefined when the photo is deleted or unknown. */
export function selectPhoto(state, photoId) {
  const photo = state.itemPhotos[photoId];
  return isLiveRecord(photo) ? photo : undefined;
}

/** The return's live photos without the source images of its codes, oldest first. */
export const selectItemPhotos = createSelector([selectPhotosOfReturn], (photos) =>
  photos.filter((photo) => photo.photoType === 'item'),
);

/** Zero also when a merge has exceeded the limit. */
export function selectRemainingPhotoCount(state, returnId) {
  return Math.max(0, MAX_PHOTOS_PER_RETURN - selectItemPhotos(state, returnId).length);
}
