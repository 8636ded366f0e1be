import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { buildReturnCode, buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  answerDialog,
  getDialog,
  getField,
  getRow,
  openReturn,
  pickDate,
  pressButton,
  typeText,
} from '../support/userActions';

const jacket = buildReturnItem({ itemReceivedAt: '2027-01-02' });

async function openJacketForm(options) {
  const app = await renderApp({ returnItems: [jacket], ...options });
  await openReturn('Blue jacket');
  await pressButton('Edit');
  return app;
}

async function saveForm(app) {
  await pressButton('Save');
  return app.readStoredRecords('returnItems')[0];
}

describe('fields', () => {
  test('every text field is saved', async () => {
    const app = await openJacketForm();
    await typeText('Order reference', 'OS-20418');
    await typeText('Tracking number', '1Z999');
    await typeText('Actual refund', '$50');
    await typeText('Notes', 'Line one\nLine two');
    expect(await saveForm(app)).toMatchObject({
      orderRef: 'OS-20418',
      trackingNumber: '1Z999',
      actualRefundMinor: 5000,
      notes: 'Line one\nLine two',
    });
  });

  test('amounts use the device’s decimal separator', async () => {
    await openJacketForm({ services: { locale: createFakeLocale({ decimalSeparator: ',' }) } });
    expect(screen.getByLabelText('Expected refund')).toHaveDisplayValue('59,90');
  });

  test('choosing a currency validates the amount again', async () => {
    await openJacketForm();
    await pressButton('Currency, USD');
    await typeText('Search currencies', 'yen');
    await pressButton('Yen, JPY · Japan', 'radio');
    expect(getField('Expected refund').getByText('JPY amounts have no decimals')).toBeOnTheScreen();
  });

  test('the seller field suggests earlier sellers', async () => {
    await renderApp({ returnItems: [jacket] });
    await pressButton('Add return');
    await typeText('Seller', 'out');
    await pressButton('Use seller Outdoor Shop');
    expect(screen.getByLabelText('Seller')).toHaveDisplayValue('Outdoor Shop');
  });

  test('the tracking number can be filled from a saved code', async () => {
    const returnCodes = [buildReturnCode({ returnId: jacket.id, payload: '1Z999' })];
    const app = await openJacketForm({ returnCodes });
    await pressButton('Use 1Z999');
    expect(await saveForm(app)).toMatchObject({ trackingNumber: '1Z999' });
  });
});

describe('dates', () => {
  test('a deadline shortcut counts from the arrival', async () => {
    const app = await openJacketForm();
    await pressButton('Deadline 30 days from arrival');
    expect(await saveForm(app)).toMatchObject({ returnDeadline: '2027-02-01' });
  });

  test('without an arrival date, a deadline shortcut counts from today', async () => {
    const app = await openJacketForm();
    await pressButton('Clear Arrived');
    await pressButton('Deadline 14 days from today');
    expect(await saveForm(app)).toMatchObject({
      itemReceivedAt: null,
      returnDeadline: '2027-01-24',
    });
  });

  test('a step date previews the new status', async () => {
    await openJacketForm();
    await pickDate('Sent', '2027-01-05');
    expect(screen.getByText('Status will become Sent')).toBeOnTheScreen();
  });

  test('correcting the earlier date clears the error under the later one', async () => {
    await openJacketForm();
    await pickDate('Sent', '2027-01-01');
    expect(getField('Sent').getByText(/^Can’t be before/)).toBeOnTheScreen();
    await pressButton('Clear Arrived');
    expect(getField('Sent').queryByText(/^Can’t be before/)).toBeNull();
  });

  test.each([
    ['2027-01-05', '2027-01-05'],
    [null, null],
  ])('a date dialog that returns %s stores %s', async (dialogResult, expectedDate) => {
    const datePicker = { openDialog: async () => dialogResult };
    const app = await openJacketForm({ services: { datePicker } });
    await pressButton('Sent, Not set');
    expect(await saveForm(app)).toMatchObject({ sentAt: expectedDate });
  });
});

describe('saving and leaving', () => {
  test('an error blocks saving and keeps the text', async () => {
    const app = await openJacketForm();
    const longTitle = 'x'.repeat(121);
    await typeText('Title', longTitle);
    expect(await saveForm(app)).toEqual(jacket);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);
  });

  test('an error is announced with its field', async () => {
    await renderApp();
    await pressButton('Add');
    await pressButton('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Title: Enter what you’re returning',
    );
  });

  test('saving an untouched form writes no new version', async () => {
    expect(await saveForm(await openJacketForm())).toEqual(jacket);
  });

  test('a double tap on Save goes back one screen', async () => {
    await openJacketForm();
    await typeText('Title', 'Red jacket');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Red jacket' })).toBeOnTheScreen();
  });

  test('a new return is not hidden by an earlier search', async () => {
    await renderApp({ returnItems: [jacket] });
    await typeText('Search returns', 'jacket');
    await pressButton('Add return');
    await typeText('Title', 'Kettle');
    await pressButton('Save');
    expect(getRow('Kettle')).toBeOnTheScreen();
  });

  test('Cancel leaves an untouched form without asking', async () => {
    await openJacketForm();
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Blue jacket' })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await openJacketForm();
    await typeText('Title', 'Red jacket');
    await pressButton('Cancel');
    expect(getDialog().getByText('Discard changes?')).toBeOnTheScreen();
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Red jacket');
  });

  test('a double tap on Cancel asks once', async () => {
    const { services } = await openJacketForm();
    const confirm = jest.spyOn(services.dialogs, 'confirm');
    await typeText('Title', 'Red jacket');
    await pressButton('Cancel');
    await pressButton('Cancel');
    expect(confirm).toHaveBeenCalledTimes(1);
  });

  test('"Discard" leaves without saving', async () => {
    await openJacketForm();
    await typeText('Title', 'Red jacket');
    await pressButton('Cancel');
    await answerDialog('Discard');
    expect(screen.getByRole('heading', { name: 'Blue jacket' })).toBeOnTheScreen();
  });
});
