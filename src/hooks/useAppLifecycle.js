import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getNextMidnightTimestamp } from '../domain/calendarDates';
import { startWriting } from '../store/storageThunks';
import { refreshDateAndLocale } from '../store/viewSlice';

/** Keeps "today" current, and writes pending changes before the system can suspend the app. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { appState, clock } = useServices();

  useEffect(() => {
    let midnightTimer;
    function refreshUntilMidnight() {
      clearTimeout(midnightTimer);
      dispatch(refreshDateAndLocale());
      const now = clock.now();
      midnightTimer = setTimeout(refreshUntilMidnight, getNextMidnightTimestamp(now) - now);
    }

    refreshUntilMidnight();
    const unsubscribe = appState.subscribe((state) => {
      if (state === 'active') {
        refreshUntilMidnight();
      } else {
        dispatch(startWriting());
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
    };
  }, [appState, clock, dispatch]);
}
