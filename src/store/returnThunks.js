import { getFractionDigits } from '../domain/moneyFormat';
import { createChildTombstone, createReturnItem, createReturnTombstone } from '../domain/records';
import { selectCodesOfReturn, selectPhotosOfReturn, selectReturnItem } from './recordSelectors';
import { saveRecords } from './saveRecords';
import { selectDefaultCurrency } from './settings';

/** Returns the live return `returnId`, or a blank unsaved one when `returnId` is undefined. */
export function getEditableReturnItem(returnId) {
  return (_dispatch, getState, { services }) => {
    if (returnId !== undefined) {
      return selectReturnItem(getState(), returnId);
    }
    const currency = selectDefaultCurrency(getState());
    return createReturnItem({
      id: services.ids.createId(),
      currency,
      fractionDigits: getFractionDigits(currency),
      createdAt: services.clock.now(),
    });
  };
}

/** Writes `changes` onto the latest version. Does nothing when the return is deleted. */
export function updateReturnItem(returnId, changes) {
  return (dispatch, getState) => {
    const returnItem = selectReturnItem(getState(), returnId);
    if (returnItem) {
      dispatch(saveRecords({ returnItems: [{ ...returnItem, ...changes }] }));
    }
  };
}

/** Replaces the return, its codes and its photos with tombstones. */
export function deleteReturnItem(returnId) {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const returnItem = selectReturnItem(state, returnId);
    if (!returnItem) {
      return;
    }
    const deletedAt = services.clock.now();
    const createTombstone = (child) =>
      createChildTombstone(child, { deletedAt, isCascadeDelete: true });
    dispatch(
      saveRecords({
        returnItems: [createReturnTombstone(returnItem, deletedAt)],
        returnCodes: selectCodesOfReturn(state, returnId).map(createTombstone),
        itemPhotos: selectPhotosOfReturn(state, returnId).map(createTombstone),
      }),
    );
  };
}
