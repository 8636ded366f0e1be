// A return's `versionVector` maps a writer id to the `updatedAt` of that writer's last edit. It
// never decides the winner; it only shows that the winner was written without seeing a local edit.
import { isLiveRecord } from './records';
import { serializeRecord } from './recordVersions';

const ID_SUFFIX_LENGTH = 12;

const getWriterPrefix = (deviceId) => `${deviceId.slice(-ID_SUFFIX_LENGTH)}.`;

/**
 * A writer is one launch of the app. A device restored from another device's system backup has the
 * same `deviceId`, so one entry per device would hide the concurrent edits of those two.
 */
export function buildWriterId(deviceId, launchId) {
  return getWriterPrefix(deviceId) + launchId.slice(-ID_SUFFIX_LENGTH);
}

function serializeContent({ updatedAt, versionVector, ...content }) {
  return serializeRecord(content);
}

export function hasSameContent(firstReturn, secondReturn) {
  return serializeContent(firstReturn) === serializeContent(secondReturn);
}

/** True when replacing `localReturn` with `winningReturn` discards an edit made on `deviceId`. */
export function hasDiscardedEdit(localReturn, winningReturn, deviceId) {
  if (!isLiveRecord(localReturn) || !isLiveRecord(winningReturn)) {
    return false;
  }
  const writerPrefix = getWriterPrefix(deviceId);
  const hasUnseenEdit = Object.entries(localReturn.versionVector).some(
    ([writerId, editedAt]) =>
      writerId.startsWith(writerPrefix) && editedAt > (winningReturn.versionVector[writerId] ?? 0),
  );
  return hasUnseenEdit && !hasSameContent(localReturn, winningReturn);
}
