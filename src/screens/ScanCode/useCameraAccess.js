import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Asks for the camera once. Returns 'checking', 'asking', 'granted' or 'denied'. */
export function useCameraAccess() {
  const { appState, camera } = useServices();
  const [access, setAccess] = useState('checking');

  useEffect(() => {
    let isMounted = true;
    async function requestAccess() {
      if (await camera.hasPermission()) {
        setAccess('granted');
      } else if (isMounted) {
        setAccess('asking');
        setAccess((await camera.requestPermission()) ? 'granted' : 'denied');
      }
    }

    requestAccess();
    // It only checks: Android's prompt itself sends the app to the background and back.
    const unsubscribe = appState.subscribe(async (state) => {
      if (state === 'active' && (await camera.hasPermission())) {
        setAccess('granted');
      }
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [appState, camera]);

  return access;
}
