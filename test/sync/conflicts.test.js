import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import {
  dismissConflictVersion,
  restoreConflictVersion,
  selectConflictVersion,
} from '../../src/store/conflictVersions';
import { selectReturnItem } from '../../src/store/recordSelectors';
import { setUpSyncedPair } from './support/syncedPair';
import { syncInOrder } from './support/testDevice';

const context = setUpSyncedPair();
const getReturn = (device) => device.select(selectReturnItem, context.returnId);
const getConflict = (device) => device.select(selectConflictVersion, context.returnId);

/** `laterDevice` edits a version that lacks the phone's edit. */
async function editConcurrently(phoneChanges, laterChanges, laterDevice = context.tablet) {
  const { phone, returnId, time } = context;
  phone.editReturn(returnId, phoneChanges);
  await phone.sync();
  await time.advance(1000);
  laterDevice.editReturn(returnId, laterChanges);
  await syncInOrder(laterDevice, phone);
}

describe('after a stale note edit reverts Refunded', () => {
  beforeEach(() => editConcurrently({ status: 'refunded' }, { notes: 'Called them' }));

  test('the latest edit wins on both devices', () => {
    expect(getReturn(context.phone)).toMatchObject({ status: 'toSend', notes: 'Called them' });
    expect(getReturn(context.tablet)).toEqual(getReturn(context.phone));
  });

  test('only the device whose edit lost keeps a version', () => {
    expect(getConflict(context.phone).status).toBe('refunded');
    expect(getConflict(context.tablet)).toBeUndefined();
  });

  test('the kept version survives a launch', async () => {
    expect(getConflict(await context.phone.relaunch()).status).toBe('refunded');
  });

  test('Restore applies the kept version on both devices and ends the conflict', async () => {
    const { phone, tablet, returnId } = context;
    phone.store.dispatch(restoreConflictVersion(returnId));
    await syncInOrder(phone, tablet);

    expect(getReturn(tablet).status).toBe('refunded');
    expect([phone.getState().conflictVersions, tablet.getState().conflictVersions]).toEqual([
      {},
      {},
    ]);
  });

  test('Dismiss removes the kept version and leaves the return unchanged', () => {
    const { phone, returnId } = context;
    const returnItem = getReturn(phone);
    phone.store.dispatch(dismissConflictVersion(returnId));

    expect(getConflict(phone)).toBeUndefined();
    expect(getReturn(phone)).toBe(returnItem);
  });

  test('the kept version stays after a further edit on the other device', async () => {
    context.tablet.editReturn(context.returnId, { notes: 'Called again' });
    await syncInOrder(context.tablet, context.phone);

    expect(getConflict(context.phone).status).toBe('refunded');
  });

  test('the kept version is hidden once the return has the same content', () => {
    context.phone.editReturn(context.returnId, { status: 'refunded', notes: '' });

    expect(getConflict(context.phone)).toBeUndefined();
  });

  test.each(['phone', 'tablet'])('a deletion on the %s removes the kept version', async (name) => {
    context[name].deleteReturn(context.returnId);
    await syncInOrder(context.tablet, context.phone);

    expect(context.phone.getState().conflictVersions).toEqual({});
  });
});

test('consecutive edits on two devices are not a conflict', async () => {
  const { phone, tablet, returnId } = context;
  phone.editReturn(returnId, { status: 'sent' });
  await syncInOrder(phone, tablet);
  tablet.editReturn(returnId, { status: 'refunded' });
  await syncInOrder(tablet, phone);

  expect(phone.getState().conflictVersions).toEqual({});
});

test('concurrent edits with identical content are not a conflict', async () => {
  await editConcurrently({ status: 'sent' }, { status: 'sent' });

  expect(context.phone.getState().conflictVersions).toEqual({});
});

test('a device that only pulled the losing version does not keep it', async () => {
  const { phone, tablet, returnId, time } = context;
  phone.editReturn(returnId, { status: 'refunded' });
  await phone.sync();
  const laptop = await context.launchDevice();
  await time.advance(1000);
  tablet.editReturn(returnId, { notes: 'Called them' });
  await syncInOrder(tablet, laptop);

  expect(laptop.getState().conflictVersions).toEqual({});
});

test('a conflict is detected between devices that share a deviceId', async () => {
  const storage = createFakeStorage(new Map(context.phone.services.storage.values));
  const restoredPhone = await context.launchDevice({ storage });
  expect(restoredPhone.getState().settings.deviceId).toBe(
    context.phone.getState().settings.deviceId,
  );

  await editConcurrently({ status: 'refunded' }, { notes: 'Called them' }, restoredPhone);

  expect(getConflict(context.phone).status).toBe('refunded');
});
