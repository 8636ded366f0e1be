// Each test replaces one export of src/ with a version that lacks a rule of docs/sync.md.
const MAX_RUN_COUNT = 150;

/** Resolves to true once a run has a failure of `expectedType`. */
async function detectFailure(expectedType, modulePath, getOverrides, firstSeed) {
  jest.resetModules();
  jest.doMock(modulePath, () => {
    const actual = jest.requireActual(modulePath);
    return { ...actual, ...getOverrides(actual) };
  });
  try {
    const { runSimulation } = require('./runSimulation');
    for (let seed = firstSeed; seed < firstSeed + MAX_RUN_COUNT; seed += 1) {
      const { failures } = await runSimulation(seed);
      if (failures.some(({ type }) => type === expectedType)) {
        return true;
      }
    }
    return false;
  } finally {
    jest.dontMock(modulePath);
  }
}

function pullByTimestamp(actual) {
  function createDocumentPuller(reader) {
    const puller = actual.createDocumentPuller(reader);
    let pulledUntil = 0;
    function pullDocuments(listing, local) {
      const entries = [...listing.documentsById].filter(
        ([, [file]]) => file.createdAt > pulledUntil,
      );
      pulledUntil = Math.max(pulledUntil, ...entries.map(([, [file]]) => file.createdAt));
      return puller.pullDocuments({ ...listing, documentsById: new Map(entries) }, local);
    }
    return { ...puller, pullDocuments };
  }
  return { createDocumentPuller };
}

const pushOnlyQueuedRecords = (actual) => ({
  async compareWithCloud(tables, view, files) {
    const plan = await actual.compareWithCloud(tables, view, files);
    const isQueued = ({ id }) => id in tables.syncQueue;
    return {
      ...plan,
      outgoing: plan.outgoing.filter(isQueued),
      corrections: plan.corrections.filter(isQueued),
    };
  },
});

const compareOnlyTimestamps = () => ({
  compareVersions: (first, second) => first.updatedAt - second.updatedAt,
  isNewerVersion: (version, other) => other === undefined || version.updatedAt > other.updatedAt,
});

const stampWithClock = (actual) => ({
  stampRecord: (kind, record, options) => ({
    ...actual.stampRecord(kind, record, options),
    updatedAt: options.now,
  }),
});

const forgetPurgedTombstones = () => ({ buildDeletionIndexEntry: () => undefined });

const trustEveryFile = (actual) => ({
  createFileReader: (...parameters) => ({
    ...actual.createFileReader(...parameters),
    isValid: () => true,
  }),
});

const keepSupersededFiles = () => ({ deleteSupersededFiles: async () => {} });

const applyEveryCascadeDelete = (actual) => ({
  buildMergeChanges: (tables, kind, ...parameters) =>
    actual.buildMergeChanges(
      kind === 'returnItems' ? tables : { ...tables, returnItems: {} },
      kind,
      ...parameters,
    ),
});

const deleteCascadePhotosAtOnce = (actual) => ({
  async compareWithCloud(tables, view, files) {
    const plan = await actual.compareWithCloud(tables, view, files);
    const photoIds = Object.values(tables.itemPhotos)
      .filter((photo) => photo.isCascadeDelete)
      .map((photo) => photo.id);
    return { ...plan, photoIdsToDelete: [...plan.photoIdsToDelete, ...photoIds] };
  },
});

const ignoreConcurrentEdits = () => ({ hasDiscardedEdit: () => false });

const useDeviceIdAsWriterId = (actual) => ({
  buildWriterId: (deviceId) => actual.buildWriterId(deviceId, ''),
});

// The last column is a seed that is known to fail. It only shortens the search.
test.each([
  ['pull by comparison', 'diverged', 'sync/cloud/documentPuller', pullByTimestamp, 1],
  ['push by comparison', 'diverged', 'sync/compareWithCloud', pushOnlyQueuedRecords, 5],
  ['the total order', 'diverged', 'domain/recordVersions', compareOnlyTimestamps, 18],
  ['monotonic updatedAt', 'lostEdit', 'domain/records', stampWithClock, 1],
  ['the deletion index', 'resurrected', 'domain/deletionIndex', forgetPurgedTombstones, 37],
  ['validation', 'diverged', 'sync/cloud/fileReader', trustEveryFile, 3],
  ['the cleanup', 'cleanup', 'sync/cloud/supersededFiles', keepSupersededFiles, 1],
  ['the survival of children', 'lostEdit', 'domain/merge', applyEveryCascadeDelete, 6],
  ['the retention of photos', 'lostPhoto', 'sync/compareWithCloud', deleteCascadePhotosAtOnce, 6],
  ['conflict detection', 'conflict', 'domain/conflicts', ignoreConcurrentEdits, 2],
  ['a writer id per launch', 'conflict', 'domain/conflicts', useDeviceIdAsWriterId, 71],
])('without %s, the simulation reports %s', async (_rule, type, path, getOverrides, firstSeed) => {
  expect(await detectFailure(type, `../../src/${path}`, getOverrides, firstSeed)).toBe(true);
});
