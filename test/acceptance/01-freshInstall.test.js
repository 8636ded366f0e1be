import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the empty state with an Add button', async () => {
  await renderApp();
  expect(screen.getByText('No returns yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

test('a fresh install has an open total of 0', async () => {
  await renderApp();
  expect(screen.getByLabelText('Still owed to you: $0.00')).toBeOnTheScreen();
});

test('a fresh install asks for no sign-in', async () => {
  await renderApp();
  expect(screen.queryByText(/sign.?in|log.?in/i)).toBeNull();
  expect(screen.queryByTestId('dialog')).toBeNull();
});
