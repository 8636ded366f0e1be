import { screen } from '@testing-library/react-native';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { renderApp } from '../support/renderApp';
import { getRow, pressButton, typeText } from '../support/userActions';

async function addJacket() {
  await pressButton('Add');
  await typeText('Title', 'Blue jacket');
  await typeText('Seller', 'Outdoor Shop');
  await typeText('Expected refund', '59.90');
  await pressButton('Save');
}

test('a new return is one row under To Send', async () => {
  await renderApp();
  await addJacket();
  expect(screen.getByRole('heading', { name: 'To Send, 1 return' })).toBeOnTheScreen();
  expect(getRow('Blue jacket')).toHaveAccessibleName(
    'Blue jacket from Outdoor Shop, $59.90, To Send',
  );
});

test('the open total is the new amount in the default currency', async () => {
  await renderApp({ services: { locale: createFakeLocale({ currencyCode: 'GBP' }) } });
  await addJacket();
  expect(screen.getByLabelText('Still owed to you: £59.90, 1 to send')).toBeOnTheScreen();
});

test('a new return is still there after a restart', async () => {
  const app = await renderApp();
  await addJacket();
  await app.restart();
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});
