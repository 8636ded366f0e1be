import { setUpSyncTest, syncInOrder } from './testDevice';

/** Like `setUpSyncTest`, plus a `phone` and a `tablet` that both hold the return `returnId`. */
export function setUpSyncedPair() {
  const context = setUpSyncTest();
  beforeEach(async () => {
    context.phone = await context.launchDevice();
    context.tablet = await context.launchDevice();
    context.returnId = context.phone.addReturn({ title: 'Blue jacket' });
    await syncInOrder(context.phone, context.tablet);
    await context.time.advance(5000);
    jest.clearAllMocks();
  });
  return context;
}
