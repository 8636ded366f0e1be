import * as fc from 'fast-check';
import { createChildTombstone } from '../../src/domain/records';
import { applyTableChanges } from '../../src/domain/tableChanges';
import { selectCodesOfReturn } from '../../src/store/recordSelectors';
import { buildReturnCode } from '../support/recordBuilders';

const RETURN_IDS = ['first', 'second'];

const listCodes = (returnCodes, returnId) => selectCodesOfReturn({ returnCodes }, returnId);

function buildEntry({ changeType, ...fields }) {
  const code = buildReturnCode(fields);
  const tombstone = createChildTombstone(code, { deletedAt: 1, isCascadeDelete: false });
  return { [code.id]: { save: code, delete: tombstone, purge: undefined }[changeType] };
}

test('selectCodesOfReturn equals a full scan, for any order of table versions', () => {
  const change = fc.record({
    changeType: fc.constantFrom('save', 'save', 'delete', 'purge'),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    returnId: fc.constantFrom(...RETURN_IDS),
    sortIndex: fc.nat(2),
  });
  const property = fc.property(fc.array(change), fc.array(fc.nat()), (changes, versionIndexes) => {
    const tables = [{}];
    changes.forEach((fields) => tables.push(applyTableChanges(tables.at(-1), buildEntry(fields))));
    for (const table of [
      ...tables,
      ...versionIndexes.map((index) => tables[index % tables.length]),
    ]) {
      for (const returnId of RETURN_IDS) {
        const expectedCodes = Object.values(table)
          .filter((code) => code.deletedAt === null && code.returnId === returnId)
          .sort(
            (first, second) =>
              first.sortIndex - second.sortIndex || first.id.localeCompare(second.id),
          );
        expect(listCodes(table, returnId)).toEqual(expectedCodes);
      }
    }
  });
  fc.assert(property, { seed: 20270110 });
});

test('selectCodesOfReturn keeps its array when another return changes', () => {
  const [code, otherCode] = RETURN_IDS.map((returnId) => buildReturnCode({ returnId }));
  const table = { [code.id]: code };
  const codes = listCodes(table, 'first');
  expect(listCodes(applyTableChanges(table, { [otherCode.id]: otherCode }), 'first')).toBe(codes);
});
