import { useState } from 'react';
import { useSyncController } from '../context/SyncContext';

/** A sync that the user asks for. `isSyncing` ignores the automatic ones. */
export function useManualSync() {
  const sync = useSyncController();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
  }

  return { isSyncing, syncNow };
}
