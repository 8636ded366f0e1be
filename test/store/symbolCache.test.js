import bwip from 'bwip-js/browser';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createEncoding } from '../../src/domain/barcodeEncoder';
import { addCode, deleteCode } from '../../src/store/codeThunks';
import {
  LONG_PAYLOAD_IDLE_MS,
  SHORT_PAYLOAD_IDLE_MS,
  startIdleEncoder,
  STEP_INTERVAL_MS,
} from '../../src/store/idleEncoder';
import { deleteReturnItem, updateReturnItem } from '../../src/store/returnThunks';
import { listCachedCodeIds, writeSymbolFile } from '../../src/store/symbolFiles';
import { selectEncoding } from '../../src/store/symbolsSlice';
import { encodeCode, loadCachedEncoding } from '../../src/store/symbolThunks';
import { changeTables } from '../../src/store/tables';
import { buildCodeOverrides, buildReturnWithCodes } from '../support/codeFixtures';
import { createSeededStorage, loadStore } from '../support/loadStore';
import { buildReturnCode } from '../support/recordBuilders';

const LONG_PAYLOAD = 'a'.repeat(101);

let files;
let encodeSpy;

beforeEach(() => {
  files = createFakeFiles();
  encodeSpy = jest.spyOn(bwip, 'raw');
  encodeSpy.mockClear();
});

afterEach(() => jest.useRealTimers());

const loadRecords = (records) => loadStore({ files, storage: createSeededStorage(records) });

async function loadCode(overrides = {}) {
  const records = buildReturnWithCodes([overrides]);
  return { store: await loadRecords(records), code: records.returnCodes[0], records };
}

describe('the cache', () => {
  test('a saved code loads after a restart without encoding', async () => {
    const records = buildReturnWithCodes();
    const store = await loadRecords(records);
    const encoding = createEncoding(buildReturnCode());
    const returnId = records.returnItems[0].id;
    await store.dispatch(addCode({ returnId, origin: 'created', label: '', encoding }));
    const [code] = Object.values(store.getState().returnCodes);

    const restartedStore = await loadRecords({ ...records, returnCodes: [code] });
    await restartedStore.dispatch(loadCachedEncoding(code));

    expect(selectEncoding(restartedStore.getState(), code)).toEqual(encoding);
    expect(encodeSpy).toHaveBeenCalledTimes(1);
  });

  test('a file for other content is a miss', async () => {
    const { store, code } = await loadCode();
    writeSymbolFile(files, code.id, createEncoding({ ...code, payload: 'OTHER' }));
    expect(await store.dispatch(loadCachedEncoding(code))).toBe(false);
  });

  test('a truncated file is a miss', async () => {
    const { store, code } = await loadCode();
    writeSymbolFile(files, code.id, createEncoding(code));
    const [[uri, bytes]] = files.contents;
    files.writeBytes(uri, bytes.slice(0, -10));
    expect(await store.dispatch(loadCachedEncoding(code))).toBe(false);
  });

  test('a full disk still yields the symbol and leaves no partial file', async () => {
    const { store, code } = await loadCode();
    files.faults.isDiskFull = true;
    store.dispatch(encodeCode(code));
    expect(selectEncoding(store.getState(), code).symbol).toBeDefined();
    expect(files.contents.size).toBe(0);
  });

  test('encodeCode does nothing for a code that was deleted meanwhile', async () => {
    const { store, code } = await loadCode();
    store.dispatch(deleteCode(code.id));
    store.dispatch(encodeCode(code));
    expect([files.contents.size, store.getState().symbols]).toEqual([0, {}]);
  });
});

describe('the idle encoder', () => {
  function startEncoder(store, getIdleMs = () => LONG_PAYLOAD_IDLE_MS) {
    jest.useFakeTimers();
    startIdleEncoder({ store, files, getIdleMs });
  }

  const runSteps = (stepCount) => jest.advanceTimersByTime(stepCount * STEP_INTERVAL_MS);

  test('encodes a code that arrives later', async () => {
    const { store, code } = await loadCode();
    startEncoder(store);
    runSteps(10);
    const syncedCode = buildReturnCode({ returnId: code.returnId, payload: 'SYNCED' });
    store.dispatch(changeTables({ returnCodes: { [syncedCode.id]: syncedCode } }));
    runSteps(10);
    expect(listCachedCodeIds(files)).toEqual([code.id, syncedCode.id]);
  });

  test('encodes nothing while the user is active', async () => {
    startEncoder((await loadCode()).store, () => SHORT_PAYLOAD_IDLE_MS - 1);
    runSteps(100);
    expect(encodeSpy).not.toHaveBeenCalled();
  });

  test('leaves a long payload for a longer pause', async () => {
    const records = buildReturnWithCodes([{ payload: LONG_PAYLOAD }, { payload: 'SHORT' }]);
    startEncoder(await loadRecords(records), () => LONG_PAYLOAD_IDLE_MS - 1);
    runSteps(100);
    expect(listCachedCodeIds(files)).toEqual([records.returnCodes[1].id]);
  });

  test('encodes one code per step', async () => {
    startEncoder(await loadRecords(buildReturnWithCodes(buildCodeOverrides(5))));
    runSteps(3);
    const callCount = encodeSpy.mock.calls.length;
    runSteps(1);
    expect(encodeSpy).toHaveBeenCalledTimes(callCount + 1);
  });

  test('encodes To Send first and skips finished returns', async () => {
    const groups = ['closed', 'refunded', 'atSeller', 'toSend'].map((status) =>
      buildReturnWithCodes([{}], { status }),
    );
    const returnCodes = groups.flatMap((group) => group.returnCodes);
    const returnItems = groups.flatMap((group) => group.returnItems);
    startEncoder(await loadRecords({ returnItems, returnCodes }));
    runSteps(100);
    expect(listCachedCodeIds(files)).toEqual([returnCodes[3].id, returnCodes[2].id]);
  });

  test('encodes the codes of a return that is reopened', async () => {
    const records = buildReturnWithCodes([{}], { status: 'closed' });
    const store = await loadRecords(records);
    startEncoder(store);
    runSteps(10);
    store.dispatch(updateReturnItem(records.returnItems[0].id, { status: 'toSend' }));
    runSteps(10);
    expect(listCachedCodeIds(files)).toHaveLength(1);
  });

  test('does not encode a cached code again', async () => {
    const { store, code } = await loadCode();
    writeSymbolFile(files, code.id, createEncoding(code));
    startEncoder(store);
    runSteps(100);
    expect(encodeSpy).toHaveBeenCalledTimes(1);
  });

  test('stops at a full disk', async () => {
    files.faults.isDiskFull = true;
    startEncoder(await loadRecords(buildReturnWithCodes(buildCodeOverrides(5))));
    runSteps(100);
    expect([encodeSpy.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0]);
  });

  test.each([
    ['deleted', (code) => deleteCode(code.id)],
    ['deleted with its return', (code) => deleteReturnItem(code.returnId)],
    ['purged', (code) => changeTables({ returnCodes: { [code.id]: undefined } })],
  ])('forgets a code as soon as it is %s', async (_description, createAction) => {
    const { store, code } = await loadCode();
    startEncoder(store, () => 0);
    store.dispatch(encodeCode(code));
    store.dispatch(createAction(code));
    expect([files.contents.size, store.getState().symbols]).toEqual([0, {}]);
  });

  test('deletes a file whose code was deleted in an earlier run', async () => {
    const code = buildReturnCode();
    writeSymbolFile(files, code.id, createEncoding(code));
    startEncoder(await loadRecords({}));
    runSteps(10);
    expect(files.contents.size).toBe(0);
  });
});
