export function createFakeAppState() {
  const listeners = new Set();
  let currentState = 'active';
  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      currentState = nextState;
      [...listeners].forEach((listener) => listener(nextState));
    },
  };
}
