import { createChildTombstone } from '../../src/domain/records';
import {
  selectCodesOfReturn,
  selectPhotosOfReturn,
  selectReturnItem,
} from '../../src/store/recordSelectors';
import { setUpSyncedPair } from './support/syncedPair';
import { syncInOrder } from './support/testDevice';
import { DAY_MS, HOUR_MS } from './support/virtualTime';

const context = setUpSyncedPair();
const getReturn = (device) => device.select(selectReturnItem, context.returnId);
const getCodeIds = (device) =>
  device.select(selectCodesOfReturn, context.returnId).map(({ id }) => id);

async function deleteOnPhone() {
  context.phone.deleteReturn(context.returnId);
  await context.phone.sync();
}

async function syncPhoneAfter(durationMs) {
  await context.time.advance(durationMs);
  await context.phone.sync();
}

describe('tombstones', () => {
  test('a deletion reaches the other device', async () => {
    await deleteOnPhone();
    await context.tablet.sync();

    expect(getReturn(context.tablet)).toBeUndefined();
  });

  test('a tombstone document has no user content', async () => {
    await deleteOnPhone();

    const text = new TextDecoder().decode(context.findCloudFile('_deleted_').bytes);
    expect(Object.keys(JSON.parse(text))).toEqual([
      'deletedAt',
      'id',
      'updatedAt',
      'versionVector',
    ]);
  });

  test('a tombstone stays on the device for 30 days', async () => {
    await deleteOnPhone();
    await syncPhoneAfter(30 * DAY_MS - HOUR_MS);

    expect(context.phone.getState().returnItems[context.returnId]).toBeDefined();
  });

  test('after 30 days only its kind and updatedAt remain', async () => {
    const { phone, returnId } = context;
    await deleteOnPhone();
    const { updatedAt } = phone.getState().returnItems[returnId];
    await syncPhoneAfter(30 * DAY_MS);

    expect(phone.getState().returnItems).toEqual({});
    expect(phone.getState().deletionIndex).toEqual({
      [returnId]: { kind: 'returnItems', updatedAt },
    });
  });

  test.each([{ unavailableReason: 'moduleMissing' }, { isOffline: true }])(
    'the purge runs with the drive fault %j',
    async (faults) => {
      Object.assign(context.phone.faults, faults);
      await deleteOnPhone();
      await syncPhoneAfter(30 * DAY_MS);

      expect(context.phone.getState().returnItems).toEqual({});
    },
  );

  test("a purged tombstone's document is not read again", async () => {
    await deleteOnPhone();
    await syncPhoneAfter(30 * DAY_MS);
    await context.phone.sync();

    expect(context.phone.drive.copyFileToLocal).not.toHaveBeenCalled();
  });

  test('a device that was offline for months does not resurrect the return', async () => {
    await deleteOnPhone();
    await syncPhoneAfter(90 * DAY_MS);
    await syncInOrder(context.tablet, context.phone);

    expect([getReturn(context.tablet), getReturn(context.phone)]).toEqual([undefined, undefined]);
  });

  test('a purged deletion is pushed again to an emptied cloud', async () => {
    await deleteOnPhone();
    await syncPhoneAfter(30 * DAY_MS);
    context.cloud.files.clear();
    await syncInOrder(context.tablet, context.phone, context.tablet);

    expect([getReturn(context.tablet), getReturn(context.phone)]).toEqual([undefined, undefined]);
  });
});

describe('a return with a code and a photo', () => {
  let codeId;
  let photoId;

  beforeEach(async () => {
    codeId = context.phone.addCode(context.returnId);
    photoId = context.phone.addPhoto(context.returnId);
    await syncInOrder(context.phone, context.tablet);
    await context.time.advance(5000);
  });

  async function editOfflineAfterDeletion() {
    context.tablet.faults.isOffline = true;
    await deleteOnPhone();
    await context.time.advance(1000);
    context.tablet.editReturn(context.returnId, { notes: 'Keep this' });
    await context.time.advance(5000);
    context.tablet.faults.isOffline = false;
  }

  test('is deleted with them on the other device', async () => {
    const { tablet, returnId } = context;
    await deleteOnPhone();
    await tablet.sync();

    expect(getCodeIds(tablet)).toEqual([]);
    expect(tablet.select(selectPhotosOfReturn, returnId)).toEqual([]);
  });

  test('keeps its code on both devices when it survives a delete', async () => {
    await editOfflineAfterDeletion();
    await syncInOrder(context.tablet, context.phone);

    expect([getCodeIds(context.tablet), getCodeIds(context.phone)]).toEqual([[codeId], [codeId]]);
  });

  test('keeps a photo that the surviving device never downloaded', async () => {
    await editOfflineAfterDeletion();
    await syncPhoneAfter(29 * DAY_MS);
    await syncInOrder(context.tablet, context.phone);

    expect(await context.phone.downloadPhoto(photoId)).toBe('downloaded');
  });

  test('keeps a downloaded photo after the purge has deleted the cloud file', async () => {
    await context.tablet.downloadPhoto(photoId);
    await editOfflineAfterDeletion();
    await syncPhoneAfter(55 * DAY_MS);
    await context.phone.sync();
    expect(context.getCloudNames('.jpg')).toEqual([]);

    await syncInOrder(context.tablet, context.phone);

    expect(await context.phone.downloadPhoto(photoId)).toBe('downloaded');
  });

  test('keeps its code when the tombstones are pushed again after their purge', async () => {
    await editOfflineAfterDeletion();
    await syncPhoneAfter(30 * DAY_MS);
    context.cloud.files.clear();
    await syncInOrder(context.phone, context.tablet, context.phone);

    expect(getCodeIds(context.phone)).toEqual([codeId]);
  });

  test('does not get back a code that the surviving device deleted', async () => {
    const { tablet, phone } = context;
    tablet.faults.isOffline = true;
    const code = tablet.getState().returnCodes[codeId];
    tablet.saveRecord(
      'returnCodes',
      createChildTombstone(code, { deletedAt: Date.now(), isCascadeDelete: false }),
    );
    await context.time.advance(1000);
    await editOfflineAfterDeletion();
    await syncInOrder(tablet, phone);

    expect(getCodeIds(phone)).toEqual([]);
  });

  test('has a code that was added after the deletion deleted at the purge', async () => {
    const { tablet, phone, returnId } = context;
    await deleteOnPhone();
    const lateCodeId = tablet.addCode(returnId, { payload: 'LATE' });
    await syncInOrder(tablet, phone);
    expect(phone.getState().returnCodes[lateCodeId].payload).toBe('LATE');

    await syncPhoneAfter(30 * DAY_MS);

    expect(phone.getState().returnCodes[lateCodeId].payload).toBeUndefined();
  });
});

test('a code whose return has not arrived is kept', async () => {
  const { phone, tablet } = context;
  const codeId = phone.addCode(phone.addReturn());
  await phone.sync();
  tablet.faults.getArrivalDelayMs = jest.fn().mockReturnValueOnce(Infinity).mockReturnValue(0);
  await tablet.sync();
  await context.time.advance(40 * DAY_MS);
  await tablet.sync();

  expect(Object.keys(tablet.getState().returnItems)).toEqual([context.returnId]);
  expect(tablet.getState().returnCodes[codeId].deletedAt).toBeNull();
});
