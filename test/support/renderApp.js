import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { parseCalendarDate } from '../../src/domain/calendarDates';
import { isEntryKey, parseEntryKey } from '../../src/store/persistence/storageKeys';
import { createFakeServices } from './createFakeServices';
import { createSeededStorage } from './loadStore';

export const TODAY = '2027-01-10';

const SETTLE_MS = 50;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Every test of a file that imports this module starts at local noon on TODAY, on a phone.
beforeEach(() => {
  jest.useFakeTimers({ now: parseCalendarDate(TODAY) });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

/** Advances the clock and lets the app finish what becomes due. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Changes `width`, `height` or `fontScale`, before or after rendering. */
export async function resizeWindow(changes) {
  const dimensions = { ...PHONE_WINDOW, ...changes };
  await act(async () => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/**
 * Launches the real App on fake services. `storedData` (arrays of records by kind, and `settings`)
 * is already on the device. `services` overrides fakes.
 */
export async function renderApp({ services: overrides, ...storedData } = {}) {
  const services = createFakeServices({ storage: createSeededStorage(storedData), ...overrides });
  const DialogHost = services.dialogs.Host;
  const view = render(
    <>
      <App services={services} />
      <DialogHost />
    </>,
  );
  await advanceTime();
  await advanceTime();

  return {
    services,
    view,
    /** The values of one table as they are in storage. */
    readStoredRecords: (kind) =>
      [...services.storage.values]
        .filter(([key]) => isEntryKey(key) && parseEntryKey(key).tableName === kind)
        .map(([, text]) => JSON.parse(text)),
    /** Quits the app and launches it again on the same device. */
    async restart() {
      view.unmount();
      return renderApp({ services });
    },
  };
}
