import { isDeepStrictEqual } from 'node:util';
import { RECORD_KINDS } from '../../src/constants/records';
import { isLiveRecord } from '../../src/domain/records';
import { getVisibleRecords } from './userActions';

const getState = (device) => device.app.store.getState();

// The first two keys of the total order. Any of the edits with the highest rank may win.
const getRank = (record) => record.updatedAt * 2 + (isLiveRecord(record) ? 0 : 1);

// Under Jest, objects from different sources can have different prototypes.
const getContent = ({ updatedAt, localPath, uploadState, ...content }) =>
  JSON.parse(JSON.stringify(content));

// Hidden children are left out: each device deletes them at its own purge.
function describeRecords(device) {
  return RECORD_KINDS.flatMap((kind) => getVisibleRecords(getState(device), kind))
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((record) => [record.updatedAt, getContent(record)]);
}

export function checkConvergence({ devices, reportFailure }) {
  for (const device of devices) {
    if (!isDeepStrictEqual(describeRecords(device), describeRecords(devices[0]))) {
      reportFailure('diverged', `${device.name} differs from ${devices[0].name}`);
    }
    const { syncQueue, syncStatus } = getState(device);
    if (Object.keys(syncQueue).length > 0 || syncStatus.problem !== null) {
      reportFailure('diverged', `${device.name} has not finished (problem=${syncStatus.problem})`);
    }
  }
}

function checkLatestEditWins(edits, finalRecord, reportFailure) {
  const { id } = edits[0].record;
  const durableRecords = edits.filter((edit) => edit.isDurable).map((edit) => edit.record);
  const minimumRank = Math.max(...durableRecords.map(getRank));
  // An edit that a crash interrupted may or may not have been stored.
  const allowedRecords = edits
    .map((edit) => edit.record)
    .filter((record) => getRank(record) >= minimumRank);
  const isAllowed = isLiveRecord(finalRecord)
    ? allowedRecords.some((record) =>
        isDeepStrictEqual(getContent(record), getContent(finalRecord)),
      )
    : durableRecords.length === 0 || !allowedRecords.every(isLiveRecord);
  if (!isAllowed) {
    const type = allowedRecords.some(isLiveRecord) ? 'lostEdit' : 'resurrected';
    reportFailure(type, `the latest edit did not win (${id})`);
  }
}

/** The children that a device held when it made an edit newer than every deletion of the return. */
export function getSurvivingChildren({ editsById }, returnId) {
  const edits = editsById.get(returnId);
  const deletions = edits.filter((edit) => !isLiveRecord(edit.record));
  const deletionRank = Math.max(...deletions.map((edit) => getRank(edit.record)));
  return edits
    .filter((edit) => edit.isDurable && getRank(edit.record) > deletionRank)
    .flatMap((edit) => edit.children);
}

export const isDirectDeletion = ({ record }) => !isLiveRecord(record) && !record.isCascadeDelete;

function checkChild({ history, reportFailure }, edits, state) {
  const { kind, record } = edits[0];
  const finalChild = state[kind][record.id];
  if (!isLiveRecord(state.returnItems[record.returnId])) {
    return;
  }
  // A surviving return gives its child the cascade tombstone's updatedAt plus 1.
  const tombstones = history.cascadeTombstonesById.get(record.id) ?? [];
  const revivedAt = Math.max(...tombstones.map(({ updatedAt }) => updatedAt + 1));
  const hasLaterEdit = edits.some((edit) => edit.isDurable && edit.record.updatedAt > revivedAt);
  const isHeldBySurvivor = getSurvivingChildren(history, record.returnId).some(
    ({ id }) => id === record.id,
  );
  if (hasLaterEdit) {
    checkLatestEditWins(edits, finalChild, reportFailure);
  } else if (isHeldBySurvivor && !edits.some(isDirectDeletion) && !isLiveRecord(finalChild)) {
    reportFailure('lostEdit', `a surviving return lost a child (${record.id})`);
  }
}

/** Checks that the first device holds the winning edit of each record. */
export function checkEdits(world) {
  const state = getState(world.devices[0]);
  for (const [id, edits] of world.history.editsById) {
    if (edits[0].kind === 'returnItems') {
      checkLatestEditWins(edits, state.returnItems[id], world.reportFailure);
    } else {
      checkChild(world, edits, state);
    }
  }
}
