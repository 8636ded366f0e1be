import { useDeferredValue } from 'react';

/** Renders `children` after the screen's first frame, in slices that do not block input. */
export function DeferredContent({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
