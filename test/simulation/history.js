// What the users did, recorded apart from the sync code so that the checks do not depend on it.
import { RECORD_KINDS } from '../../src/constants/records';
import { isLiveRecord } from '../../src/domain/records';
import { flushWrites } from '../../src/store/storageThunks';

/** Identifies a return's version, because each edit adds a distinct entry to the vector. */
const getVersionKey = ({ id, updatedAt, versionVector }) =>
  `${id} ${updatedAt} ${Object.entries(versionVector).sort()}`;

function getChangedRecords(previousState, state, kind) {
  return previousState[kind] === state[kind]
    ? []
    : Object.values(state[kind]).filter((record) => record !== previousState[kind][record.id]);
}

export function createHistory(reportFailure) {
  // record id → [{ kind, record, madeAt, isDurable, deviceName, deviceId, ancestors, children }]
  const editsById = new Map();
  const returnEditsByVersion = new Map();
  // child id → every cascade tombstone that any device held, including those made by a purge
  const cascadeTombstonesById = new Map();
  const emptiedCloudTimes = [];
  const counts = { editCount: 0, conflictCount: 0 };
  let isInUserAction = false;

  const appendValue = (map, key, value) => map.set(key, [...(map.get(key) ?? []), value]);

  function getHeldChildren({ files }, state, returnId) {
    return [...Object.values(state.returnCodes), ...Object.values(state.itemPhotos)]
      .filter((child) => isLiveRecord(child) && child.returnId === returnId)
      .map(({ id, localPath }) => ({
        id,
        hasFile: files.hasFile(files.getDocumentUri(localPath)),
      }));
  }

  function createEdit(device, previousState, kind, record) {
    const previousRecord = previousState[kind][record.id];
    if (previousRecord && record.updatedAt <= previousRecord.updatedAt) {
      reportFailure('lostEdit', `an edit is not newer than the version it replaced (${record.id})`);
    }
    const { deviceId } = previousState.settings;
    const edit = { kind, record, madeAt: Date.now(), deviceName: device.name, deviceId };
    if (kind === 'returnItems') {
      const parent = previousRecord && returnEditsByVersion.get(getVersionKey(previousRecord));
      edit.ancestors = new Set([...(parent?.ancestors ?? []), edit]);
      edit.children = getHeldChildren(device, previousState, record.id);
      returnEditsByVersion.set(getVersionKey(record), edit);
    }
    appendValue(editsById, record.id, edit);
    counts.editCount += 1;
    return edit;
  }

  /** An edit must survive only once its write has finished. */
  function recordUserAction(device, performAction) {
    const { store } = device.app;
    const previousState = store.getState();
    isInUserAction = true;
    performAction();
    isInUserAction = false;
    const edits = RECORD_KINDS.flatMap((kind) =>
      getChangedRecords(previousState, store.getState(), kind).map((record) =>
        createEdit(device, previousState, kind, record),
      ),
    );
    if (edits.length > 0) {
      store.dispatch(flushWrites()).then(() => {
        edits.forEach((edit) => Object.assign(edit, { isDurable: true }));
      });
    }
  }

  function checkConflictVersion(device, state, loser, winner) {
    const losingEdit = returnEditsByVersion.get(getVersionKey(loser));
    const { ancestors } = returnEditsByVersion.get(getVersionKey(winner));
    const discardedEdits = [...losingEdit.ancestors].filter((edit) => !ancestors.has(edit));
    const isKept = state.conflictVersions[loser.id] === loser;
    const mustBeKept =
      losingEdit.deviceName === device.name &&
      !ancestors.has(losingEdit) &&
      loser.notes !== winner.notes;
    counts.conflictCount += isKept ? 1 : 0;
    if (mustBeKept && !isKept) {
      reportFailure('conflict', `${device.name} dropped its concurrent edit (${loser.id})`);
    }
    if (isKept && !discardedEdits.some(({ deviceId }) => deviceId === state.settings.deviceId)) {
      reportFailure(
        'conflict',
        `${device.name} kept a version that did not conflict (${loser.id})`,
      );
    }
  }

  function observeChange(device, previousState, state) {
    for (const kind of ['returnCodes', 'itemPhotos']) {
      getChangedRecords(previousState, state, kind)
        .filter((child) => child.isCascadeDelete)
        .forEach((child) => appendValue(cascadeTombstonesById, child.id, child));
    }
    for (const winner of getChangedRecords(previousState, state, 'returnItems')) {
      const loser = previousState.returnItems[winner.id];
      if (!isInUserAction && isLiveRecord(loser) && isLiveRecord(winner)) {
        checkConflictVersion(device, state, loser, winner);
      }
    }
  }

  function observeStore(device) {
    const { store } = device.app;
    let previousState = store.getState();
    store.subscribe(() => {
      const state = store.getState();
      observeChange(device, previousState, state);
      previousState = state;
    });
  }

  return {
    editsById,
    cascadeTombstonesById,
    emptiedCloudTimes,
    counts,
    recordUserAction,
    observeStore,
    recordEmptiedCloud: () => emptiedCloudTimes.push(Date.now()),
  };
}
