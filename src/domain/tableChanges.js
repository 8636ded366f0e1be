// A table is an immutable object that maps keys to values. Its changes are logged, so that the
// code that follows a table of 5,000 entries does not have to compare them all after each edit.

// table → { changedKeys, next }: the change that led from that table to its successor. Links point
// forward and to log entries only, so the log keeps no table in memory.
const logEntriesByTable = new WeakMap();

/** Returns `table` with `changes` applied, or `table` itself. An undefined value removes the key. */
export function applyTableChanges(table, changes) {
  const changedKeys = Object.keys(changes).filter((key) => table[key] !== changes[key]);
  if (changedKeys.length === 0) {
    return table;
  }
  const nextTable = { ...table };
  for (const key of changedKeys) {
    if (changes[key] === undefined) {
      delete nextTable[key];
    } else {
      nextTable[key] = changes[key];
    }
  }

  const next = {};
  logEntriesByTable.set(nextTable, next);
  const logEntry = logEntriesByTable.get(table) ?? {};
  logEntriesByTable.set(table, Object.assign(logEntry, { changedKeys, next }));
  return nextTable;
}

/** Returns null when the log does not lead from `previousTable` to `nextTable`. */
function readLoggedKeys(previousTable, nextTable) {
  const lastEntry = logEntriesByTable.get(nextTable);
  const keyLists = [];
  for (let entry = logEntriesByTable.get(previousTable); entry; entry = entry.next) {
    if (entry === lastEntry) {
      return keyLists.flat();
    }
    keyLists.push(entry.changedKeys);
  }
  return null;
}

/** Returns the keys that were added, changed or removed between any two tables. */
export function listChangedKeys(previousTable, nextTable) {
  const candidateKeys =
    readLoggedKeys(previousTable, nextTable) ??
    Object.keys(previousTable).concat(Object.keys(nextTable));
  return [...new Set(candidateKeys)].filter((key) => previousTable[key] !== nextTable[key]);
}
