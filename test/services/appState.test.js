import { AppState } from 'react-native';
import { appState } from '../../src/services/appState';

test('subscribe listens for change events until it is undone', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValue(subscription);
  const listener = jest.fn();
  appState.subscribe(listener)();
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(subscription.remove).toHaveBeenCalled();
});
