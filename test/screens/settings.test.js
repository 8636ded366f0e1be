import { screen } from '@testing-library/react-native';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { renderApp } from '../support/renderApp';
import { openSettings, pressButton, toggleSwitch, typeText } from '../support/userActions';

test.each([
  ['CHF', 'CHF'],
  [null, 'USD'],
])('with the region’s currency %s, the default is %s', async (currencyCode, expectedCode) => {
  await renderApp({ services: { locale: createFakeLocale({ currencyCode }) } });
  await openSettings();
  expect(screen.getByRole('button', { name: `Default currency, ${expectedCode}` })).toBeEnabled();
});

test('a new return starts in the chosen default currency', async () => {
  await renderApp();
  await openSettings();
  await pressButton('Default currency, USD');
  await typeText('Search currencies', 'eur');
  await pressButton('Euro, EUR', 'radio');
  await pressButton('Returns', 'tab');
  await pressButton('Add');
  expect(screen.getByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
});

test('Show Closed returns survives a restart', async () => {
  const app = await renderApp();
  await openSettings();
  await toggleSwitch('Show Closed returns');
  await app.restart();
  await openSettings();
  expect(screen.getByRole('switch', { name: 'Show Closed returns' })).toBeChecked();
});

test('a switch passes its label in the prop that the native control reads', async () => {
  await renderApp();
  await openSettings();
  expect(screen.getByRole('switch', { name: 'Reminders' })).toHaveProp(
    'accessibilityLabel',
    'Reminders',
  );
});

test('About shows the version', async () => {
  await renderApp({ services: { appVersion: '2.3.4' } });
  await openSettings();
  await pressButton(/^About/);
  expect(screen.getByText(/Version 2\.3\.4/)).toBeOnTheScreen();
});
