import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

const BlockTapsContext = createContext(null);

/** Keeps the second tap of a double tap from reaching a control that the first tap brought up. */
export function TapGuardProvider({ children }) {
  // The number of requests since the guard was last down. Each one restarts the timer.
  const [requestCount, setRequestCount] = useState(0);
  const blockTaps = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setRequestCount(0), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [requestCount]);

  return (
    <BlockTapsContext value={blockTaps}>
      {children}
      {requestCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTapsContext>
  );
}

/** Returns `blockTaps()`, to call when a screen or sheet appears or disappears. */
export function useTapGuard() {
  return useContext(BlockTapsContext);
}
