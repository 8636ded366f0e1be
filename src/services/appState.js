import { AppState } from 'react-native';

/** States are 'active', 'background' and, on iOS, 'inactive'. */
export const appState = {
  getState: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
