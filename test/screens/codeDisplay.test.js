import { act, fireEvent, screen } from '@testing-library/react-native';
import bwip from 'bwip-js/browser';
import { StatusBar } from 'expo-status-bar';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SHORT_PAYLOAD_IDLE_MS } from '../../src/store/idleEncoder';
import { decodeShownSymbol, renderReturnWithCodes, waitForEncoding } from '../support/codeActions';
import { buildCodeOverrides, buildReturnWithCodes } from '../support/codeFixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { openReturn, pressButton, setAppState } from '../support/userActions';

async function openDisplay(codes = [{}], options = {}) {
  const app = await renderReturnWithCodes(codes, options);
  await pressButton('Show code');
  return app;
}

async function swipePage(codeId, translationX) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`page ${codeId}`), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
  await waitForEncoding();
}

function getSymbolSize(name) {
  return screen.getByRole('img', { name }).props.style;
}

function spyOnEncoder() {
  return jest.spyOn(bwip, 'raw').mockClear();
}

test('the screen is at full brightness while a code is open', async () => {
  const { services } = await openDisplay();
  expect(services.brightness.isMaximized).toBe(true);
});

test('closing restores the brightness', async () => {
  const { services } = await openDisplay();
  await pressButton('Close');
  expect(services.brightness.isMaximized).toBe(false);
});

test.each(['inactive', 'background'])('the brightness is restored while %s', async (state) => {
  const { services } = await openDisplay();
  await setAppState(services, state);
  expect(services.brightness.isMaximized).toBe(false);
  await setAppState(services, 'active');
  expect(services.brightness.isMaximized).toBe(true);
});

test('the status bar is dark', async () => {
  await openDisplay();
  expect(screen.UNSAFE_getAllByType(StatusBar).map((bar) => bar.props.style)).toContain('dark');
});

test('Copy copies the payload', async () => {
  const { services } = await openDisplay();
  await pressButton('Copy');
  expect(services.clipboard.copyText).toHaveBeenCalledWith('RMA-20418-7731');
});

test('a row of the Codes section opens its own code', async () => {
  await renderReturnWithCodes(buildCodeOverrides(3));
  await pressButton(/^Parcel 2, /);
  expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  expect((await decodeShownSymbol('QR barcode', 'qr')).payload).toBe('RMA-2');
});

test.each([
  ['left-to-right', false, -300],
  ['right-to-left', true, 300],
])('a swipe moves to the next code in a %s layout', async (_direction, isRTL, translationX) => {
  const layoutDirection = jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  const { returnCodes } = await openDisplay(buildCodeOverrides(2));
  await swipePage(returnCodes[0].id, translationX);
  layoutDirection.restore();
  expect((await decodeShownSymbol('QR barcode', 'qr')).payload).toBe('RMA-2');
});

test('"Next code" moves to the next code', async () => {
  await openDisplay(buildCodeOverrides(2));
  await pressButton('Next code');
  expect((await decodeShownSymbol('QR barcode', 'qr')).payload).toBe('RMA-2');
});

test('Rotate draws a linear code longer, along the height', async () => {
  await openDisplay([{ symbology: 'code128' }]);
  const uprightWidth = getSymbolSize('Code 128 barcode').width;
  await pressButton('Rotate code');
  expect(getSymbolSize('Code 128 barcode').height).toBeGreaterThan(uprightWidth);
});

test('a linear code that is too dense upright opens rotated', async () => {
  await openDisplay([{ symbology: 'code128', payload: 'RETURN-'.repeat(6) }]);
  const { width, height } = getSymbolSize('Code 128 barcode');
  expect(height).toBeGreaterThan(width);
});

test('Mark as Sent advances the return and keeps the code on screen', async () => {
  const { readStoredRecords } = await openDisplay();
  await pressButton('Mark as Sent');
  expect(readStoredRecords('returnItems')).toMatchObject([{ status: 'sent' }]);
  expect(screen.getByRole('img', { name: 'QR barcode' })).toBeOnTheScreen();
});

test('a sent return has no Mark as Sent', async () => {
  await openDisplay([{}], { returnOverrides: { status: 'sent' } });
  expect(screen.queryByRole('button', { name: /^Mark as/ })).toBeNull();
});

test('a long code without a cached symbol shows progress, then the symbol', async () => {
  await openDisplay([{ payload: 'a'.repeat(300) }]);
  expect(screen.getByText('Drawing the code…')).toBeOnTheScreen();
  await waitForEncoding();
  expect(screen.getByRole('img', { name: 'QR barcode' })).toBeOnTheScreen();
});

test('a stored code that cannot be encoded shows the cause and its text', async () => {
  await openDisplay([{ symbology: 'ean13', payload: '4006381333932' }]);
  expect(screen.getByText(/^Invalid check digit/)).toBeOnTheScreen();
  expect(screen.getByText('4006381333932')).toBeOnTheScreen();
});

test('a code with less than a pixel per module shows a warning instead of a symbol', async () => {
  await openDisplay([{ symbology: 'code128', payload: 'RETURN-'.repeat(40) }]);
  await waitForEncoding();
  expect(screen.getByText(/^This code is too long to scan/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Code 128 barcode' })).toBeNull();
});

test('an earlier snackbar does not cover the code', async () => {
  await renderReturnWithCodes([{}]);
  await pressButton('Mark as Sent');
  await pressButton('Show code');
  expect(screen.queryByText('Blue jacket marked Sent')).toBeNull();
});

test('opening Return Detail encodes nothing before its first frames', async () => {
  const encodeSpy = spyOnEncoder();
  await renderApp(buildReturnWithCodes([{}]));
  await openReturn('Blue jacket');
  expect(screen.getByRole('button', { name: /^Drop-off, / })).toBeOnTheScreen();
  expect(encodeSpy).not.toHaveBeenCalled();
});

test('launch encodes nothing', async () => {
  const encodeSpy = spyOnEncoder();
  await renderApp(buildReturnWithCodes([{}]));
  await advanceTime(SHORT_PAYLOAD_IDLE_MS - 200);
  expect(encodeSpy).not.toHaveBeenCalled();
});

test('a touch postpones idle encoding', async () => {
  const encodeSpy = spyOnEncoder();
  await renderApp(buildReturnWithCodes([{}]));
  for (let touchIndex = 0; touchIndex < 5; touchIndex += 1) {
    await advanceTime(SHORT_PAYLOAD_IDLE_MS - 500);
    fireEvent(screen.getByRole('heading', { name: 'Returns' }), 'touchStart');
  }
  expect(encodeSpy).not.toHaveBeenCalled();
});

test('a code that was encoded while idle opens after a restart without encoding', async () => {
  const app = await renderApp(buildReturnWithCodes([{}]));
  await advanceTime(2 * SHORT_PAYLOAD_IDLE_MS);
  await app.restart();
  const encodeSpy = spyOnEncoder();
  await openReturn('Blue jacket');
  await pressButton('Show code');
  expect(screen.getByRole('img', { name: 'QR barcode' })).toBeOnTheScreen();
  expect(encodeSpy).not.toHaveBeenCalled();
});
