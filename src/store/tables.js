// All persisted state is in tables: flat objects that map a key to an immutable JSON value.
// Each entry is stored under its own storage key.
import { createAction } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../constants/records';

export const TABLE_NAMES = [
  // id → record
  ...RECORD_KINDS,
  // setting name → value
  'settings',
  // id → kind, for records that have not been seen as uploaded
  'syncQueue',
  // id → { kind, updatedAt }, for purged tombstones
  'deletionIndex',
  // return id → this device's version that lost to a concurrent edit
  'conflictVersions',
];

/** Payload: `{ [tableName]: { [key]: value } }`. An undefined value removes the key. */
export const changeTables = createAction('tables/change');

// A plain reducer: Immer's proxy and deep freeze would visit every entry on each edit.
function createTableReducer(tableName) {
  return function reduceTable(table = {}, action) {
    if (!changeTables.match(action)) {
      return table;
    }
    const changedEntries = Object.entries(action.payload[tableName] ?? {}).filter(
      ([key, value]) => table[key] !== value,
    );
    if (changedEntries.length === 0) {
      return table;
    }
    const nextTable = { ...table };
    for (const [key, value] of changedEntries) {
      if (value === undefined) {
        delete nextTable[key];
      } else {
        nextTable[key] = value;
      }
    }
    return nextTable;
  };
}

export const tableReducers = Object.fromEntries(
  TABLE_NAMES.map((tableName) => [tableName, createTableReducer(tableName)]),
);
