import { selectReturnItem } from '../../src/store/recordSelectors';
import { selectWaitingChangeCount } from '../../src/store/syncStatusSlice';
import { setUpSyncedPair } from './support/syncedPair';
import { syncInOrder } from './support/testDevice';
import { DAY_MS, HOUR_MS } from './support/virtualTime';

const context = setUpSyncedPair();
const getTitle = (device) => device.select(selectReturnItem, context.returnId)?.title;

describe('documents', () => {
  test('an edit creates a second document and leaves the first unchanged', async () => {
    const { phone, returnId, cloud } = context;
    const [firstFile] = cloud.files.values();

    phone.editReturn(returnId, { title: 'Red jacket' });
    await phone.sync();

    expect([...cloud.files.values()]).toEqual([firstFile, expect.anything()]);
  });

  test('a file name has no user content and only characters that every drive accepts', () => {
    expect(context.getCloudNames()).toEqual([
      expect.stringMatching(
        /^boxback-v1_returnItems_[0-9a-f-]{36}_\d+_live_[0-9a-f]{8}_\d+_\d+-[0-9a-f]{8}\.json$/,
      ),
    ]);
  });

  test('text outside ASCII arrives unchanged', async () => {
    const { phone, tablet, returnId } = context;
    phone.editReturn(returnId, { title: 'Größe 上衣 👟 "\\\u2028\ud83d' });
    await syncInOrder(phone, tablet);

    expect(getTitle(tablet)).toBe('Größe 上衣 👟 "\\\u2028\ud83d');
  });

  test('an unknown field survives an edit on another device', async () => {
    const { phone, tablet, returnId } = context;
    phone.editReturn(returnId, { futureField: { value: 1 } });
    await syncInOrder(phone, tablet);
    tablet.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(tablet, phone);

    expect(phone.select(selectReturnItem, returnId)).toMatchObject({
      title: 'Red jacket',
      futureField: { value: 1 },
    });
  });

  test('a sync leaves no temporary file', () => {
    expect([...context.tablet.services.files.contents.keys()]).toEqual([]);
  });
});

describe('pull', () => {
  test('one edit transfers one document in each direction', async () => {
    const { phone, tablet, returnId } = context;
    phone.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(phone, tablet);

    expect(phone.drive.createFile).toHaveBeenCalledTimes(1);
    expect(tablet.drive.copyFileToLocal).toHaveBeenCalledTimes(1);
    expect(phone.drive.copyFileToLocal).not.toHaveBeenCalled();
    expect(tablet.drive.createFile).not.toHaveBeenCalled();
  });

  test('a file that arrives after a newer file of another record is pulled', async () => {
    const { phone, tablet, returnId, time } = context;
    tablet.faults.getArrivalDelayMs = jest.fn().mockReturnValueOnce(HOUR_MS).mockReturnValue(0);
    phone.editReturn(returnId, { title: 'Red jacket' });
    await time.advance(5000);
    phone.addReturn();
    await syncInOrder(phone, tablet);
    expect(getTitle(tablet)).toBe('Blue jacket');

    await time.advance(HOUR_MS);
    await tablet.sync();

    expect(getTitle(tablet)).toBe('Red jacket');
  });

  test('a document that is still downloading is pulled by a later sync', async () => {
    const { phone, tablet, returnId, time } = context;
    tablet.faults.getDownloadDelayMs = () => 5000;
    phone.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(phone, tablet);
    expect(getTitle(tablet)).toBe('Blue jacket');

    await time.advance(5000);
    tablet.services.appState.setState('active');
    await time.advance(0);

    expect(getTitle(tablet)).toBe('Red jacket');
  });

  test('an edit wins over the version it replaced when the clock is a day behind', async () => {
    const { phone, returnId } = context;
    const laptop = await context.launchDevice({ clock: { now: () => Date.now() - DAY_MS } });

    laptop.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(laptop, phone);

    expect(getTitle(phone)).toBe('Red jacket');
  });
});

describe('push', () => {
  test('an emptied cloud deletes nothing', async () => {
    context.cloud.files.clear();
    await context.tablet.sync();

    expect(getTitle(context.tablet)).toBe('Blue jacket');
  });

  test("a device refills an emptied cloud with another device's records", async () => {
    context.cloud.files.clear();
    await context.tablet.sync();

    expect(getTitle(await context.launchDevice())).toBe('Blue jacket');
  });

  test('nothing is written while the listing is incomplete', async () => {
    const { phone, returnId } = context;
    phone.faults.isListingIncomplete = true;
    phone.editReturn(returnId, { title: 'Red jacket' });
    await phone.sync();

    expect(phone.drive.createFile).not.toHaveBeenCalled();
  });

  test('an edit made during a push stays queued', async () => {
    const { phone, returnId, cloud } = context;
    phone.editReturn(returnId, { title: 'Red jacket' });
    const unsubscribe = cloud.subscribe(() => phone.editReturn(returnId, { title: 'Green' }));
    await phone.sync();
    unsubscribe();

    expect(phone.select(selectWaitingChangeCount)).toBe(1);
  });

  test('the queue survives a launch', async () => {
    const { phone, returnId } = context;
    phone.faults.isOffline = true;
    phone.editReturn(returnId, { title: 'Red jacket' });
    phone.addReturn();

    expect((await phone.relaunch()).select(selectWaitingChangeCount)).toBe(2);
  });

  test('a write that lands after its timeout is not repeated', async () => {
    const { phone, returnId, time } = context;
    phone.faults.hasSlowWrites = true;
    phone.editReturn(returnId, { title: 'Red jacket' });
    await time.advance(30_000);

    await phone.sync();

    expect(phone.drive.createFile).toHaveBeenCalledTimes(1);
    expect(phone.select(selectWaitingChangeCount)).toBe(0);
  });

  test('a device that cannot write its storage still pushes', async () => {
    const { phone, tablet, returnId } = context;
    phone.services.storage.faults.write = new Error('disk full');
    phone.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(phone, tablet);

    expect(getTitle(tablet)).toBe('Red jacket');
  });
});

describe('syncChangeToken', () => {
  test('is not saved while the pulled records are not durable', async () => {
    const { phone, tablet, returnId } = context;
    const { syncChangeToken } = tablet.getState().settings;
    tablet.services.storage.faults.write = new Error('disk full');
    phone.editReturn(returnId, { title: 'Red jacket' });
    await syncInOrder(phone, tablet);

    expect(getTitle(tablet)).toBe('Red jacket');
    expect(tablet.getState().settings.syncChangeToken).toBe(syncChangeToken);
  });

  test('is ignored at launch', async () => {
    const { tablet, returnId } = context;
    tablet.services.storage.values.delete(`boxback/returnItems/${returnId}`);

    expect(getTitle(await tablet.relaunch())).toBe('Blue jacket');
  });
});
