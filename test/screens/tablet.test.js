import { screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp, resizeWindow } from '../support/renderApp';
import {
  answerDialog,
  getRow,
  openReturn,
  pressButton,
  swipeRow,
  typeText,
} from '../support/userActions';

const returnItems = [buildReturnItem(), buildReturnItem({ title: 'Desk lamp' })];

async function renderAtWidth(width) {
  await resizeWindow({ width });
  await renderApp({ returnItems });
}

test.each([
  [767, 0],
  [768, 1],
])('at %d points wide there are %d detail panes', async (width, expectedPaneCount) => {
  await renderAtWidth(width);
  expect(screen.queryAllByText('No return selected')).toHaveLength(expectedPaneCount);
});

test('the selected row is marked, and its detail is beside the list', async () => {
  await renderAtWidth(1024);
  await openReturn('Blue jacket');
  await openReturn('Desk lamp');
  expect(getRow('Desk lamp')).toBeSelected();
  expect(getRow('Blue jacket')).not.toBeSelected();
  expect(screen.getByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
});

test('narrowing the window keeps the selection, with a way back to the list', async () => {
  await renderAtWidth(1024);
  await openReturn('Blue jacket');
  await openReturn('Desk lamp');
  await resizeWindow({ width: 500 });
  expect(screen.getByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});

test('widening the window selects the open return', async () => {
  await renderAtWidth(500);
  await openReturn('Desk lamp');
  await resizeWindow({ width: 1024 });
  expect(getRow('Desk lamp')).toBeSelected();
});

test('a resize keeps an unsaved form', async () => {
  await renderAtWidth(1024);
  await openReturn('Desk lamp');
  await pressButton('Edit');
  await typeText('Title', 'Floor lamp');
  await resizeWindow({ width: 500 });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Floor lamp');
});

test('deleting the selected return clears the selection', async () => {
  await renderAtWidth(1024);
  await openReturn('Desk lamp');
  await pressButton('More actions');
  await pressButton('Delete');
  await answerDialog('Delete');
  expect(screen.getByText('No return selected')).toBeOnTheScreen();
});

test('deleting the selected return from its row clears the selection', async () => {
  await renderAtWidth(1024);
  await openReturn('Desk lamp');
  await swipeRow(returnItems[1].id, -180);
  await pressButton('Delete');
  await answerDialog('Delete');
  expect(screen.getByText('No return selected')).toBeOnTheScreen();
});
