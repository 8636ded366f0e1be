/** Shared by the list's rows, so that only one shows its swipe actions at a time. */
export function createOpenRowTracker() {
  let closeCurrentRow = null;
  return {
    closeOpenRow: () => closeCurrentRow?.(),
    setOpenRow(closeRow) {
      if (closeRow !== closeCurrentRow) {
        closeCurrentRow?.();
        closeCurrentRow = closeRow;
      }
    },
  };
}
