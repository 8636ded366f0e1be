import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Holds the screen awake at full brightness while it is focused and the app is active. */
export function useFullBrightness() {
  const { appState, brightness } = useServices();
  useFocusEffect(
    useCallback(() => {
      // iOS ignores a change of brightness in the background, so "inactive" already restores it.
      const applyState = (state) =>
        state === 'active' ? brightness.maximize() : brightness.restore();
      applyState(appState.getState());
      const unsubscribe = appState.subscribe(applyState);
      return () => {
        unsubscribe();
        brightness.restore();
      };
    }, [appState, brightness]),
  );
}
