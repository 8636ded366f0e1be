import { screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp, TODAY } from '../support/renderApp';
import { openReturn, pressButton, swipeRow, typeText } from '../support/userActions';

const lamp = buildReturnItem({ title: 'Desk lamp', status: 'atSeller' });
const jacket = buildReturnItem();

async function refundLamp() {
  const app = await renderApp({ returnItems: [lamp, jacket] });
  await swipeRow(lamp.id, 150);
  return { readLamp: () => app.readStoredRecords('returnItems').find(({ id }) => id === lamp.id) };
}

async function editLamp(label, text) {
  await openReturn('Desk lamp');
  await pressButton('Edit');
  await typeText(label, text);
  await pressButton('Save');
}

test('Undo does not erase an amount that was entered after the status change', async () => {
  const { readLamp } = await refundLamp();
  await editLamp('Actual refund', '50');
  await pressButton('Undo');
  expect(readLamp()).toMatchObject({ status: 'refunded', actualRefundMinor: 5000 });
  expect(screen.getByText('Can’t undo: Desk lamp has changed since')).toBeOnTheScreen();
});

test('Undo keeps a later edit of another field', async () => {
  const { readLamp } = await refundLamp();
  await editLamp('Notes', 'Paid to the card');
  await pressButton('Undo');
  expect(readLamp()).toMatchObject({ status: 'atSeller', notes: 'Paid to the card' });
});

test('"Different amount" edits its own return while another return’s form is open', async () => {
  const { readLamp } = await refundLamp();
  await openReturn('Blue jacket');
  await pressButton('Edit');
  await pressButton('Different amount');
  await typeText('Actual refund', '50');
  await pressButton('Save');
  expect(readLamp()).toMatchObject({ actualRefundMinor: 5000 });
});

describe('advancing to a step that already has a date', () => {
  async function advanceJacket() {
    const app = await renderApp({ returnItems: [{ ...jacket, sentAt: '2026-12-20' }] });
    await swipeRow(jacket.id, 150);
    return app;
  }

  test('the snackbar names that date', async () => {
    await advanceJacket();
    expect(screen.getByText('Blue jacket marked Sent on Dec 20')).toBeOnTheScreen();
  });

  test('"Use today" replaces it', async () => {
    const app = await advanceJacket();
    await pressButton('Use today');
    expect(app.readStoredRecords('returnItems')).toMatchObject([{ status: 'sent', sentAt: TODAY }]);
  });
});
