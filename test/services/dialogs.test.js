import { Alert } from 'react-native';
import { dialogs } from '../../src/services/dialogs';

const QUESTION = {
  title: 'Delete?',
  message: 'Gone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
const getButtons = () => alert.mock.lastCall[2];

test('confirm shows a cancel button and then a destructive one', () => {
  dialogs.confirm(QUESTION);
  expect(getButtons()).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test.each([
  [0, false],
  [1, true],
])('pressing button %d resolves confirm to %s', async (buttonIndex, expectedAnswer) => {
  const answer = dialogs.confirm(QUESTION);
  getButtons()[buttonIndex].onPress();
  await expect(answer).resolves.toBe(expectedAnswer);
});

test('dismissing the dialog resolves confirm to false', async () => {
  const answer = dialogs.confirm(QUESTION);
  alert.mock.lastCall[3].onDismiss();
  await expect(answer).resolves.toBe(false);
});

test('showMessage has one OK button', () => {
  dialogs.showMessage({ title: 'Saved' });
  expect(getButtons()).toMatchObject([{ text: 'OK' }]);
});
