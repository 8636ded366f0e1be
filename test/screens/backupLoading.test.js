import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { openSettings, pressButton } from '../support/userActions';

// On the global object, so that a load during the imports above is recorded too.
jest.mock('fflate', () => {
  global.isFflateLoaded = true;
  return jest.requireActual('fflate');
});

test('fflate loads with the first backup and not at launch', async () => {
  await renderApp({ returnItems: [buildReturnItem()] });
  await openSettings();
  await pressButton('Back up or restore');
  expect(global.isFflateLoaded).toBeUndefined();
  await pressButton('Create backup');
  expect(global.isFflateLoaded).toBe(true);
});
