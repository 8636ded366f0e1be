import * as Haptics from 'expo-haptics';
import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('playImpact plays a medium impact', () => {
  haptics.playImpact();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});

test('playSuccess plays the success notification', () => {
  haptics.playSuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
