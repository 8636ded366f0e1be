import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { createSyncController } from '../sync/createSyncController';
import { useServices } from './ServicesContext';

const SyncContext = createContext(null);

/** Runs sync while it is mounted. The store must be loaded. */
export function SyncProvider({ children }) {
  const store = useStore();
  const services = useServices();
  const controller = useMemo(() => createSyncController({ store, services }), [store, services]);
  useEffect(() => {
    controller.start();
    return () => controller.stop();
  }, [controller]);
  return <SyncContext value={controller}>{children}</SyncContext>;
}

export function useSyncController() {
  return useContext(SyncContext);
}
