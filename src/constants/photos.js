import { MAX_PHOTOS_PER_RETURN } from './limits';

/** Longest edge in pixels, by `photoType`. A code needs more detail to stay scannable. */
export const MAX_PHOTO_EDGES = { item: 2048, codeSource: 4096 };

export const JPEG_QUALITY = 0.8;

export const PHOTO_MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

/** A code's image of these types is kept as PNG: JPEG blurs bars and has no transparency. */
export const LOSSLESS_MIME_TYPES = ['image/png', 'image/gif'];

// Where expo-image-picker and expo-image-manipulator write, relative to the cache directory.
export const PICKER_CACHE_DIRECTORY = 'ImagePicker';
export const PROCESSOR_CACHE_DIRECTORY = 'ImageManipulator';

/** Dialog text for each `error` of the photo thunks. */
export const PHOTO_ERROR_MESSAGES = {
  limitReached: {
    title: `Up to ${MAX_PHOTOS_PER_RETURN} photos per return`,
    message: 'Delete a photo to make room for another.',
  },
  unreadable: {
    title: 'Couldn’t read the image',
    message: 'It may be damaged or in a format that this device can’t open. Try another one.',
  },
  diskFull: {
    title: 'Not enough storage',
    message: 'Free up some space on this device, then try again.',
  },
  writeFailed: { title: 'Couldn’t save the image', message: 'Please try again.' },
  returnDeleted: {
    title: 'This return was deleted',
    message: 'It was deleted before the image could be saved.',
  },
};
