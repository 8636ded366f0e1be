// All persisted state is in tables: flat objects that map a key to an immutable JSON value.
// Each entry is stored under its own storage key.
import { createAction } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../constants/records';
import { applyTableChanges } from '../domain/tableChanges';

export const TABLE_NAMES = [
  // return id → this device's version that lost to a concurrent edit. Tables are written in this
  // order, so that version is durable before the record that replaces it.
  'conflictVersions',
  // id → record
  ...RECORD_KINDS,
  // setting name → value
  'settings',
  // id → kind, for records that have not been seen as uploaded
  'syncQueue',
  // id → { kind, updatedAt, returnDeletedAt? }, for purged tombstones
  'deletionIndex',
];

/** Payload: `{ [tableName]: { [key]: value } }`. An undefined value removes the key. */
export const changeTables = createAction('tables/change');

/** `changeTables` for a change that the user made on this device, which schedules a sync. */
export function editTables(changes) {
  return { ...changeTables(changes), meta: { isLocalEdit: true } };
}

export const isLocalEdit = (action) => action.meta?.isLocalEdit === true;

// A plain reducer: Immer's proxy and deep freeze would visit every entry on each edit.
function createTableReducer(tableName) {
  return function reduceTable(table = {}, action) {
    const changes = changeTables.match(action) && action.payload[tableName];
    return changes ? applyTableChanges(table, changes) : table;
  };
}

export const tableReducers = Object.fromEntries(
  TABLE_NAMES.map((tableName) => [tableName, createTableReducer(tableName)]),
);
