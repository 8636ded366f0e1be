import { act, screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  answerDialog,
  getRow,
  openReturn,
  openSettings,
  pressButton,
  typeText,
} from '../support/userActions';

const lamp = buildReturnItem({ title: 'Desk lamp' });
const returnItems = [buildReturnItem(), lamp];

async function tapLampReminder({ services }) {
  await act(async () => services.notifications.simulateTap(lamp.id));
  await advanceTime();
}

test('opening the same return twice leaves one screen above the list', async () => {
  const app = await renderApp({ returnItems });
  await openReturn('Desk lamp');
  await tapLampReminder(app);
  await pressButton('Back');
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});

test('a closed return does not open again when its tab is selected', async () => {
  await renderApp({ returnItems });
  await openReturn('Desk lamp');
  await pressButton('Back');
  await openSettings();
  await pressButton('Returns', 'tab');
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});

test('a reminder asks before it closes an edited form', async () => {
  const app = await renderApp({ returnItems });
  await pressButton('Add return');
  await typeText('Title', 'Kettle');
  await tapLampReminder(app);
  await answerDialog('Discard');
  expect(screen.getByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
});
