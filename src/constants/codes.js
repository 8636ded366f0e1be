import { MAX_CODES_PER_RETURN } from './limits';
import { PHOTO_ERROR_MESSAGES } from './photos';

/** Time for a progress state to appear before encoding blocks the JavaScript thread. */
export const PROGRESS_DELAY_MS = 80;

/** The pause in typing after which a short payload is previewed. */
export const PREVIEW_DELAY_MS = 300;

/** Dialog text for each `error` of the code thunks. */
export const CODE_ERROR_MESSAGES = {
  unreadable: PHOTO_ERROR_MESSAGES.unreadable,
  diskFull: PHOTO_ERROR_MESSAGES.diskFull,
  writeFailed: PHOTO_ERROR_MESSAGES.writeFailed,
  returnDeleted: {
    title: 'This return was deleted',
    message: 'It was deleted before the code could be saved.',
  },
  limitReached: {
    title: `Up to ${MAX_CODES_PER_RETURN} codes per return`,
    message: 'Delete a code from this return to make room for another.',
  },
  duplicate: { title: 'Already saved', message: 'This return already has this code.' },
};
