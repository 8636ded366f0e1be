import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATION_MS = 3000;
const DURATION_WITH_ACTIONS_MS = 8000;

// Two contexts, so that code that only shows a snackbar does not re-render with it.
const CurrentSnackbarContext = createContext(null);
const SnackbarControlsContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const controls = useMemo(
    () => ({
      showSnackbar: (message, actions = []) => setSnackbar({ message, actions }),
      hideSnackbar: () => setSnackbar(null),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS;
    const timer = setTimeout(controls.hideSnackbar, durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, controls]);

  return (
    <SnackbarControlsContext value={controls}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </SnackbarControlsContext>
  );
}

/** Returns `{ showSnackbar(message, [{ label, onPress }]), hideSnackbar() }`. */
export function useSnackbar() {
  return useContext(SnackbarControlsContext);
}

export function useCurrentSnackbar() {
  return useContext(CurrentSnackbarContext);
}
