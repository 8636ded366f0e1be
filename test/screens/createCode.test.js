import { act, fireEvent, screen } from '@testing-library/react-native';
import bwip from 'bwip-js/browser';
import { renderReturnWithCodes, startAddingCode, waitForEncoding } from '../support/codeActions';
import { advanceTime } from '../support/renderApp';
import { getDialog, getField, pressButton, typeText } from '../support/userActions';

const LONG_TEXT = 'a'.repeat(101);

async function openForm(codes = []) {
  const app = await renderReturnWithCodes(codes);
  await startAddingCode('Create');
  await act(async () => fireEvent(screen.getByLabelText('Code text'), 'focus'));
  const encodeSpy = jest.spyOn(bwip, 'raw');
  encodeSpy.mockClear();
  return { ...app, encodeSpy };
}

async function saveCode() {
  await pressButton('Save');
  await waitForEncoding();
}

const queryPreview = () => screen.queryByRole('img', { name: 'QR preview' });

test('Save is disabled while the text is blank', async () => {
  await openForm();
  await typeText('Code text', '  ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save stores the cleaned payload and label', async () => {
  const { readStoredRecords } = await openForm();
  await pressButton('UPC-A', 'radio');
  await typeText('Code text', ' 0 36000-29145 2\n');
  await typeText('Label (optional)', ' Box ');
  await saveCode();
  expect(readStoredRecords('returnCodes')).toMatchObject([
    { origin: 'created', symbology: 'upcA', payload: '036000291452', label: 'Box' },
  ]);
});

test('typing encodes once, after the pause', async () => {
  const { encodeSpy } = await openForm();
  for (const text of ['R', 'RM', 'RMA', 'RMA1']) {
    await typeText('Code text', text);
  }
  expect(encodeSpy).not.toHaveBeenCalled();
  await waitForEncoding();
  expect(encodeSpy).toHaveBeenCalledTimes(1);
});

test('the preview of earlier text disappears with the next keystroke', async () => {
  await openForm();
  await typeText('Code text', 'RMA');
  await waitForEncoding();
  await typeText('Code text', 'RMA1');
  expect(queryPreview()).toBeNull();
});

test('a long payload is previewed on blur, not while typing', async () => {
  await openForm();
  await typeText('Code text', LONG_TEXT);
  await advanceTime(5000);
  expect(queryPreview()).toBeNull();
  await act(async () => fireEvent(screen.getByLabelText('Code text'), 'blur'));
  await waitForEncoding();
  expect(queryPreview()).toBeOnTheScreen();
});

test('Save shows progress while it encodes a long payload, then stores it', async () => {
  const { readStoredRecords } = await openForm();
  await typeText('Code text', LONG_TEXT);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  await waitForEncoding();
  expect(readStoredRecords('returnCodes')).toMatchObject([{ payload: LONG_TEXT }]);
});

test('Cancel during a save lets it finish without the discard prompt', async () => {
  const { readStoredRecords } = await openForm();
  await typeText('Code text', LONG_TEXT);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Cancel');
  await waitForEncoding();
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.queryByLabelText('Code text')).toBeNull();
  expect(readStoredRecords('returnCodes')).toHaveLength(1);
});

test('a payload that only encoding shows to be too long is refused and kept', async () => {
  const { readStoredRecords } = await openForm();
  await typeText('Code text', '返'.repeat(1000));
  await saveCode();
  expect(getField('Code text').getByText('Too long for this code type')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code text')).toHaveDisplayValue('返'.repeat(1000));
  expect(readStoredRecords('returnCodes')).toEqual([]);
});

test('a typed duplicate is "Already saved"', async () => {
  await openForm([{ symbology: 'code128', payload: 'RMA-1' }]);
  await typeText('Code text', ' RMA-1 ');
  expect(getField('Code text').getByText('Already saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Cancel asks before it discards typed text', async () => {
  await openForm();
  await typeText('Code text', 'RMA-1');
  await pressButton('Cancel');
  expect(getDialog().getByText('Discard changes?')).toBeOnTheScreen();
});
