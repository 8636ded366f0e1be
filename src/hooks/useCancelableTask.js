import { useEffect, useRef, useState } from 'react';
import { createTask } from '../backup/task';
import { useExclusiveTask } from './useExclusiveTask';

/**
 * Runs one operation at a time. `runTask(operation)` passes it a task (see `createTask`), which
 * `cancelTask` and unmounting abort. `progress` is null while nothing runs.
 */
export function useCancelableTask() {
  const runExclusively = useExclusiveTask();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runTask(operation) {
    return runExclusively(async () => {
      controllerRef.current = new AbortController();
      try {
        await operation(
          createTask({ signal: controllerRef.current.signal, onProgress: setProgress }),
        );
      } finally {
        setProgress(null);
      }
    });
  }

  return { progress, setProgress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
