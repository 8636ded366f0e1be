import { createHash, randomUUID } from 'node:crypto';
import { createFakeAppState } from '../../../dev/fakes/fakeAppState';
import { createFakeCloudDrive } from '../../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../../dev/fakes/fakeFiles';
import { createAppStore } from '../../../src/store/createAppStore';
import { startPhotoFileCleanup } from '../../../src/store/photoFileCleanup';
import { deleteReturnItem, updateReturnItem } from '../../../src/store/returnThunks';
import { saveRecords } from '../../../src/store/saveRecords';
import { createSyncController } from '../../../src/sync/createSyncController';
import { createStoreServices, waitUntilLoaded } from '../../support/loadStore';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from '../../support/recordBuilders';
import { installVirtualTime } from './virtualTime';

const DRIVE_METHOD_NAMES = ['listFiles', 'createFile', 'copyFileToLocal', 'deleteFile'];

function createServices(cloud, { provider = 'directory', appState = 'background', ...overrides }) {
  const files = createFakeFiles();
  const cloudDrive = createFakeCloudDrive({ files, cloud, provider });
  DRIVE_METHOD_NAMES.forEach((name) => jest.spyOn(cloudDrive, name));
  const services = createStoreServices({ files, cloudDrive, appState: createFakeAppState() });
  services.appState.setState(appState);
  return { ...services, ...overrides };
}

function createUserActions(store, { files }) {
  function saveRecord(kind, record) {
    store.dispatch(saveRecords({ [kind]: [record] }));
    return record.id;
  }
  return {
    saveRecord,
    addReturn: (fields) => saveRecord('returnItems', buildReturnItem(fields)),
    editReturn: (id, changes) => store.dispatch(updateReturnItem(id, changes)),
    deleteReturn: (id) => store.dispatch(deleteReturnItem(id)),
    addCode: (returnId, fields) =>
      saveRecord('returnCodes', buildReturnCode({ returnId, ...fields })),
    /** The file's content is the photo's id. */
    addPhoto(returnId, fields) {
      const id = randomUUID();
      const md5 = createHash('md5').update(id).digest('hex');
      const photo = buildItemPhoto({ id, returnId, md5, byteCount: id.length, ...fields });
      files.writeText(files.getDocumentUri(photo.localPath), id);
      return saveRecord('itemPhotos', photo);
    },
  };
}

/**
 * Gives each test virtual time and an empty cloud. By default a device is in the background and has
 * no change event, so it syncs only at launch, 2 s after an edit and on `device.sync()`.
 */
export function setUpSyncTest() {
  const context = { time: null, cloud: null, launchDevice, getCloudNames, findCloudFile };

  beforeEach(() => {
    context.time = installVirtualTime();
    context.cloud = createFakeCloud();
  });
  afterEach(() => context.time.uninstall());

  function getCloudNames(part = '') {
    const names = Array.from(context.cloud.files.values(), ({ name }) => name);
    return names.filter((name) => name.includes(part));
  }

  function findCloudFile(part) {
    return [...context.cloud.files.values()].findLast(({ name }) => name.includes(part));
  }

  async function launch(services) {
    const { time } = context;
    const store = createAppStore(services);
    startPhotoFileCleanup(store, services.files);
    await time.waitFor(waitUntilLoaded(store));
    const controller = createSyncController({ store, services });
    controller.start();
    await time.advance(0);
    return {
      ...createUserActions(store, services),
      store,
      services,
      controller,
      drive: services.cloudDrive,
      faults: services.cloudDrive.faults,
      getState: store.getState,
      select: (selector, ...parameters) => selector(store.getState(), ...parameters),
      sync: () => time.waitFor(controller.syncNow()),
      downloadPhoto: (id) => time.waitFor(controller.requestPhotoDownload(id)),
      hasPhotoFile: (id) => [...services.files.contents.keys()].some((uri) => uri.includes(id)),
      async relaunch() {
        controller.stop();
        await time.advance(100);
        return launch(services);
      },
    };
  }

  /** `options`: `provider`, `appState`, `faults` and service overrides. */
  function launchDevice({ faults, ...options } = {}) {
    const services = createServices(context.cloud, options);
    Object.assign(services.cloudDrive.faults, faults);
    return launch(services);
  }

  return context;
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}
