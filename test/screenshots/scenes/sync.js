import { answerDialog, openApp, openReturn, openSettings, pressButton } from '../../e2e/preview';
import { buildReturnItem } from '../../support/recordBuilders';

const jacket = buildReturnItem({ status: 'sent', sentAt: '2027-01-04', notes: 'Called the shop' });
const losingVersion = {
  ...jacket,
  status: 'refunded',
  refundedAt: '2027-01-08',
  actualRefundMinor: 5990,
  notes: '',
};

const android = { sampleData: 1, cloudProvider: 'directory' };

async function deleteJacketElsewhere(page) {
  const otherPage = await page.context().newPage();
  await openApp(otherPage, { deviceName: 'other' });
  await openReturn(otherPage, 'Blue jacket');
  await pressButton(otherPage, 'More actions');
  await pressButton(otherPage, 'Delete');
  await answerDialog(otherPage, 'Delete');
  await page.bringToFront();
  await page
    .getByText(/^(This return was deleted|Deleted on another device)/)
    .last()
    .waitFor({ timeout: 60_000 });
}

export const scenes = [
  { name: 'sync-off', query: { sampleData: 1, cloudFault: 'off' } },
  { name: 'sync-off-settings', query: { sampleData: 1, cloudFault: 'off' }, prepare: openSettings },
  { name: 'sync-full', query: { sampleData: 1, cloudFault: 'full' } },
  { name: 'sync-checking', query: { cloudFault: 'slow' } },
  { name: 'sync-account-changed', query: { sampleData: 1, cloudFault: 'accountChanged' } },
  { name: 'sync-no-directory', query: { ...android, cloudFault: 'off' } },
  { name: 'sync-directory-settings', query: android, prepare: openSettings },
  {
    name: 'sync-conflict-list',
    records: { returnItems: [jacket], conflictVersions: [losingVersion] },
  },
  {
    name: 'sync-conflict',
    records: { returnItems: [jacket], conflictVersions: [losingVersion] },
    prepare: (page) => openReturn(page, 'Blue jacket'),
  },
  {
    name: 'sync-deleted-detail',
    records: { returnItems: [jacket] },
    async prepare(page) {
      await openReturn(page, 'Blue jacket');
      await deleteJacketElsewhere(page);
    },
  },
  {
    name: 'sync-deleted-form',
    records: { returnItems: [jacket] },
    async prepare(page) {
      await openReturn(page, 'Blue jacket');
      await pressButton(page, 'Edit');
      await deleteJacketElsewhere(page);
    },
  },
];
