import { useRef } from 'react';

/** Returns `runExclusively(task)`, which ignores a call while an earlier async task is running. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  return async function runExclusively(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  };
}
