import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { startIdleEncoder } from '../store/idleEncoder';

/**
 * Runs the idle encoder. Mount it only once the store is loaded, and spread the result on a View
 * around the whole app, so that it sees every touch.
 */
export function useIdleEncoding() {
  const store = useStore();
  const { appState, clock, files } = useServices();
  const lastInputAtRef = useRef(0);

  useEffect(() => {
    lastInputAtRef.current = clock.now();
    function getIdleMs() {
      // Typing sends no touches to the app.
      if (Keyboard.isVisible() || appState.getState() !== 'active') {
        lastInputAtRef.current = clock.now();
      }
      return clock.now() - lastInputAtRef.current;
    }
    // Android runs no timer in the background, so a return to the foreground counts as input.
    const unsubscribe = appState.subscribe(() => {
      lastInputAtRef.current = clock.now();
    });
    const stopEncoder = startIdleEncoder({ store, files, getIdleMs });
    return () => {
      unsubscribe();
      stopEncoder();
    };
  }, [appState, clock, files, store]);

  function recordInput() {
    lastInputAtRef.current = clock.now();
  }

  return { onTouchStart: recordInput, onTouchMove: recordInput, onTouchEnd: recordInput };
}
