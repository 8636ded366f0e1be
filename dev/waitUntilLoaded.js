import { selectIsLoaded } from '../src/store/storageStatusSlice';

/** Resolves once a store that was just created has read its storage. */
export function waitUntilLoaded(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (selectIsLoaded(store.getState())) {
        unsubscribe();
        resolve();
      }
    });
  });
}
