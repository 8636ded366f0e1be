import { useState } from 'react';

/**
 * Returns `[currentIndex, selectIndex]` for a Pager. The index follows its record when sync
 * changes `records`. After that record's deletion, the next one is current.
 */
export function useCurrentIndex(records, initialId) {
  const findIndex = (id) => records.findIndex((record) => record.id === id);
  const buildSelection = (index) => ({ id: records[index]?.id, index });
  const [selection, setSelection] = useState(buildSelection(Math.max(0, findIndex(initialId))));
  const foundIndex = findIndex(selection.id);
  const currentIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, records.length - 1);
  return [currentIndex, (index) => setSelection(buildSelection(index))];
}
