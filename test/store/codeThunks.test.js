import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createEncoding } from '../../src/domain/barcodeEncoder';
import { isValidRecord } from '../../src/domain/recordSchemas';
import { addCode, deleteCode, renameCode } from '../../src/store/codeThunks';
import { selectCodesOfReturn } from '../../src/store/recordSelectors';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { buildCodeOverrides, buildReturnWithCodes } from '../support/codeFixtures';
import { createSeededStorage, loadStore } from '../support/loadStore';

async function loadReturn(codeOverrides) {
  const records = buildReturnWithCodes(codeOverrides);
  const store = await loadStore({
    files: createFakeFiles(),
    storage: createSeededStorage(records),
  });
  const returnId = records.returnItems[0].id;
  return {
    store,
    returnId,
    getCodes: () => selectCodesOfReturn(store.getState(), returnId),
    addQrCode(payload) {
      const encoding = createEncoding({ symbology: 'qr', payload, isGs1: false });
      return store.dispatch(addCode({ returnId, origin: 'scanned', label: '', encoding }));
    },
  };
}

test('addCode stores a valid record', async () => {
  const { addQrCode, getCodes } = await loadReturn([]);
  await addQrCode('NEW');
  expect(isValidRecord('returnCodes', getCodes()[0])).toBe(true);
});

test('addCode sorts the new code last when sortIndex has gaps', async () => {
  const { addQrCode, getCodes } = await loadReturn([{ sortIndex: 7 }]);
  await addQrCode('NEW');
  expect(getCodes().at(-1).payload).toBe('NEW');
});

test.each([
  [1, 'RMA-1', 'duplicate'],
  [5, 'NEW', 'limitReached'],
  [6, 'NEW', 'limitReached'],
])('addCode with %i codes refuses %s as %s', async (codeCount, payload, error) => {
  const { addQrCode, getCodes } = await loadReturn(buildCodeOverrides(codeCount));
  expect(await addQrCode(payload)).toEqual({ error });
  expect(getCodes()).toHaveLength(codeCount);
});

test('addCode refuses a deleted return', async () => {
  const { store, returnId, addQrCode } = await loadReturn([]);
  store.dispatch(deleteReturnItem(returnId));
  expect(await addQrCode('NEW')).toEqual({ error: 'returnDeleted' });
});

test('addCode accepts the payload of a deleted code', async () => {
  const { store, addQrCode, getCodes } = await loadReturn(buildCodeOverrides(1));
  store.dispatch(deleteCode(getCodes()[0].id));
  expect(await addQrCode('RMA-1')).toEqual({});
});

test('renameCode does not resurrect a deleted code', async () => {
  const { store, getCodes } = await loadReturn([{}]);
  const [code] = getCodes();
  store.dispatch(deleteCode(code.id));
  store.dispatch(renameCode(code.id, 'Locker'));
  expect(store.getState().returnCodes[code.id]).not.toHaveProperty('label');
});
