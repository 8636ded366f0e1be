import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SHEET_HOST_NAME = 'sheets';

const SetSheetCountContext = createContext(null);

/** Hides the app from screen readers for as long as the calling sheet is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

/** Draws open sheets above `children`, the tab bar included. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <SetSheetCountContext value={setSheetCount}>
        <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </SetSheetCountContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
