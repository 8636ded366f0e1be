import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { startWriting } from '../store/storageThunks';
import { refreshDateAndLocale } from '../store/viewSlice';

const MINUTE_MS = 60_000;

/** Keeps "today" current, and writes pending changes before the system can suspend the app. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { appState, clock } = useServices();

  useEffect(() => {
    let refreshTimer;
    // Midnight starts a minute in every time zone.
    function refreshEveryMinute() {
      clearTimeout(refreshTimer);
      dispatch(refreshDateAndLocale());
      refreshTimer = setTimeout(refreshEveryMinute, MINUTE_MS - (clock.now() % MINUTE_MS));
    }

    refreshEveryMinute();
    const unsubscribe = appState.subscribe((state) => {
      if (state === 'active') {
        refreshEveryMinute();
      } else {
        dispatch(startWriting());
      }
    });
    return () => {
      clearTimeout(refreshTimer);
      unsubscribe();
    };
  }, [appState, clock, dispatch]);
}
