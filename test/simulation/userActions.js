import { createHash } from 'node:crypto';
import { RECORD_KINDS } from '../../src/constants/records';
import { createChildTombstone, isLiveRecord } from '../../src/domain/records';
import { omitDeviceOnlyFields } from '../../src/domain/recordVersions';
import { restoreConflictVersion } from '../../src/store/conflictVersions';
import { mergeRecords } from '../../src/store/mergeRecords';
import { deleteReturnItem, updateReturnItem } from '../../src/store/returnThunks';
import { saveRecords } from '../../src/store/saveRecords';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from '../support/recordBuilders';

// Few returns, so that devices often change the same one.
const MAX_RETURN_COUNT = 3;

export function getVisibleRecords(state, kind) {
  return Object.values(state[kind]).filter(
    (record) =>
      isLiveRecord(record) && isLiveRecord(state.returnItems[record.returnId ?? record.id]),
  );
}

/** Calls `changeRecord` with a random visible record of `kind`, if there is one. */
function withRecord(kind, changeRecord) {
  return (context) => {
    const records = getVisibleRecords(context.store.getState(), kind);
    if (records.length > 0) {
      changeRecord(context, context.random.getElement(records));
    }
  };
}

const createText = (random) => `Größe ${random.getInteger(1, 1_000_000)}`;

function createReturn({ store, random }) {
  if (getVisibleRecords(store.getState(), 'returnItems').length < MAX_RETURN_COUNT) {
    store.dispatch(saveRecords({ returnItems: [buildReturnItem({ id: random.getUuid() })] }));
  }
}

const editReturn = withRecord('returnItems', ({ store, random }, { id }) =>
  store.dispatch(updateReturnItem(id, { notes: createText(random) })),
);

const deleteReturn = withRecord('returnItems', ({ store }, { id }) =>
  store.dispatch(deleteReturnItem(id)),
);

const restoreConflict = withRecord('returnItems', ({ store }, { id }) =>
  store.dispatch(restoreConflictVersion(id)),
);

const addCode = withRecord('returnItems', ({ store, random }, { id: returnId }) =>
  store.dispatch(
    saveRecords({ returnCodes: [buildReturnCode({ id: random.getUuid(), returnId })] }),
  ),
);

const renameCode = withRecord('returnCodes', ({ store, random }, code) =>
  store.dispatch(saveRecords({ returnCodes: [{ ...code, label: createText(random) }] })),
);

const addPhoto = withRecord('returnItems', ({ store, services, random }, { id: returnId }) => {
  const id = random.getUuid();
  // The content is the id, so that a check can tell whose bytes a file has.
  const md5 = createHash('md5').update(id).digest('hex');
  const photo = buildItemPhoto({ id, returnId, md5, byteCount: id.length });
  services.files.writeText(services.files.getDocumentUri(photo.localPath), id);
  store.dispatch(saveRecords({ itemPhotos: [photo] }));
});

const viewPhoto = withRecord('itemPhotos', ({ controller }, { id }) =>
  controller.requestPhotoDownload(id),
);

const deleteChild = (kind) =>
  withRecord(kind, ({ store, services }, child) => {
    const deletedAt = services.clock.now();
    const tombstone = createChildTombstone(child, { deletedAt, isCascadeDelete: false });
    store.dispatch(saveRecords({ [kind]: [tombstone] }));
  });

function exportBackup({ store, backups }) {
  const state = store.getState();
  const entries = RECORD_KINDS.map((kind) => [
    kind,
    getVisibleRecords(state, kind).map(omitDeviceOnlyFields),
  ]);
  backups.push(Object.fromEntries(entries));
}

function restoreBackup({ store, random, backups }) {
  if (backups.length > 0) {
    const backup = random.getElement(backups);
    // A merge is not an edit, so it runs outside the action that the history records.
    setTimeout(() => store.dispatch(mergeRecords(backup)), 0);
  }
}

const WEIGHTED_ACTIONS = [
  [4, createReturn],
  [9, editReturn],
  [2, deleteReturn],
  [1, restoreConflict],
  [2, addCode],
  [2, renameCode],
  [3, addPhoto],
  [2, viewPhoto],
  [1, deleteChild('returnCodes')],
  [1, deleteChild('itemPhotos')],
  [1, exportBackup],
  [1, restoreBackup],
].flatMap(([weight, action]) => Array(weight).fill(action));

export function performUserAction({ random, history, backups }, device) {
  const action = random.getElement(WEIGHTED_ACTIONS);
  history.recordUserAction(device, () => action({ ...device.app, random, backups }));
}
