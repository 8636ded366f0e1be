// An `error` in a result is a key of CODE_ERROR_MESSAGES.
import { findDuplicateCode, getNextSortIndex, isAtCodeLimit } from '../domain/codeRules';
import { createChildTombstone, isLiveRecord } from '../domain/records';
import { toSingleLine } from '../domain/textRules';
import { selectPhoto } from './photoSelectors';
import { importCodeSourcePhoto } from './photoThunks';
import { selectCodesOfReturn, selectReturnItem } from './recordSelectors';
import { saveRecords } from './saveRecords';
import { storeEncoding } from './symbolThunks';

const IMAGE_CONTENT = { symbology: 'image', payload: '', isGs1: false };

function findAdditionError(state, returnId, payload) {
  const codes = selectCodesOfReturn(state, returnId);
  if (!selectReturnItem(state, returnId)) {
    return 'returnDeleted';
  }
  if (findDuplicateCode(codes, payload)) {
    return 'duplicate';
  }
  return isAtCodeLimit(codes) ? 'limitReached' : undefined;
}

/**
 * Adds the code that `encoding` stands for and caches its symbol. `image` is kept as the code's
 * source; without an `encoding`, it is the code. Resolves `{ error }`, undefined on success.
 * The caller deletes `image.uri`.
 */
export function addCode({ returnId, origin, label, encoding, image }) {
  return async (dispatch, getState, { services }) => {
    const content = encoding?.content ?? IMAGE_CONTENT;
    const additionError = findAdditionError(getState(), returnId, content.payload);
    if (additionError) {
      return { error: additionError };
    }

    const id = services.ids.createId();
    const buildRecords = (sourcePhoto) => ({
      returnCodes: [
        {
          id,
          returnId,
          origin,
          ...content,
          label: toSingleLine(label),
          sortIndex: getNextSortIndex(selectCodesOfReturn(getState(), returnId)),
          sourcePhotoId: sourcePhoto?.id ?? null,
          createdAt: services.clock.now(),
          deletedAt: null,
          isCascadeDelete: false,
        },
      ],
    });
    if (image) {
      const { error } = await dispatch(importCodeSourcePhoto({ returnId, image, buildRecords }));
      if (error) {
        return { error };
      }
    } else {
      dispatch(saveRecords(buildRecords()));
    }
    if (encoding) {
      dispatch(storeEncoding(id, encoding));
    }
    return {};
  };
}

/** Does nothing when the code is deleted. */
export function renameCode(codeId, label) {
  return (dispatch, getState) => {
    const code = getState().returnCodes[codeId];
    if (isLiveRecord(code)) {
      dispatch(saveRecords({ returnCodes: [{ ...code, label: toSingleLine(label) }] }));
    }
  };
}

/** Replaces the code and its source image with tombstones. */
export function deleteCode(codeId) {
  return (dispatch, getState, { services }) => {
    const code = getState().returnCodes[codeId];
    if (!isLiveRecord(code)) {
      return;
    }
    const sourcePhoto = selectPhoto(getState(), code.sourcePhotoId);
    const deletion = { deletedAt: services.clock.now(), isCascadeDelete: false };
    dispatch(
      saveRecords({
        returnCodes: [createChildTombstone(code, deletion)],
        itemPhotos: sourcePhoto ? [createChildTombstone(sourcePhoto, deletion)] : [],
      }),
    );
  };
}
