import * as fc from 'fast-check';
import { applyTableChanges, listChangedKeys } from '../../src/domain/tableChanges';

test('changes that alter nothing return the same table', () => {
  const table = { first: 1 };
  expect(applyTableChanges(table, { first: 1, second: undefined })).toBe(table);
});

test('an undefined value removes its key and leaves the previous table unchanged', () => {
  const table = { first: 1, second: 2 };
  expect(applyTableChanges(table, { first: undefined })).toStrictEqual({ second: 2 });
  expect(table).toEqual({ first: 1, second: 2 });
});

test('listChangedKeys equals a full comparison for any two versions, also on branches', () => {
  const keys = ['a', 'b', 'c', 'd'];
  const changeSets = fc.dictionary(fc.constantFrom(...keys), fc.constantFrom(1, 2, undefined));
  const steps = fc.array(fc.tuple(fc.nat(2), changeSets), { maxLength: 12 });
  fc.assert(
    fc.property(steps, (changesWithDepths) => {
      const tables = [{}];
      for (const [depth, changes] of changesWithDepths) {
        tables.push(applyTableChanges(tables[Math.max(0, tables.length - 1 - depth)], changes));
      }
      for (const first of tables) {
        for (const second of tables) {
          const expectedKeys = keys.filter((key) => first[key] !== second[key]);
          expect(listChangedKeys(first, second).sort()).toEqual(expectedKeys);
        }
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
