import { act, screen } from '@testing-library/react-native';
import { Path, Svg } from 'react-native-svg';
import { PREVIEW_DELAY_MS } from '../../src/constants/codes';
import { decodeSymbol } from './barcodeDecoder';
import { buildReturnWithCodes } from './codeFixtures';
import { advanceTime, renderApp } from './renderApp';
import { openReturn, pressButton } from './userActions';

/** Lets a pending encoding run, and then the effects that depend on it. */
export async function waitForEncoding() {
  await advanceTime(PREVIEW_DELAY_MS);
  await advanceTime();
}

/** Launches the app on the detail screen of a return with a code per entry of `codeOverrides`. */
export async function renderReturnWithCodes(codeOverrides, { returnOverrides, ...options } = {}) {
  const records = buildReturnWithCodes(codeOverrides, returnOverrides);
  const app = await renderApp({ ...records, ...options });
  await openReturn('Blue jacket');
  await waitForEncoding();
  return { ...app, ...records };
}

/** `method` is 'Scan', 'From screenshot' or 'Create'. */
export async function startAddingCode(method) {
  await pressButton('Add code');
  await pressButton(new RegExp(`^${method}, `));
  await waitForEncoding();
}

export async function emitScan({ camera }, ...events) {
  await act(async () => events.forEach(camera.emitScan));
  await waitForEncoding();
}

/** Decodes the drawn symbol whose accessible name is `name`. */
export function decodeShownSymbol(name, symbology) {
  const view = screen.getByRole('img', { name });
  const [, , width, height] = view.findByType(Svg).props.viewBox.split(' ').map(Number);
  return decodeSymbol({ width, height, path: view.findByType(Path).props.d }, symbology);
}
