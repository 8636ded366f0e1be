import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import { openSettings, pressButton } from '../support/userActions';

const jacket = buildReturnItem();

async function openCurrencySheet() {
  const app = await renderApp({ returnItems: [jacket] });
  await openSettings();
  await pressButton('Default currency, USD');
  return app;
}

test('an open sheet hides the screen from the screen reader', async () => {
  await openCurrencySheet();
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('the back button closes the sheet and keeps its screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCurrencySheet();
  const [, latestListener] = addListener.mock.lastCall;
  await act(async () => latestListener());
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a sheet closes when a reminder opens another screen', async () => {
  const { services } = await openCurrencySheet();
  await act(async () => services.notifications.simulateTap(jacket.id));
  await advanceTime();
  expect(screen.queryByLabelText('Search currencies')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Blue jacket' })).toBeOnTheScreen();
});
