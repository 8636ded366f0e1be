import { chooseBackupFile, openBackupScreen, waitForHeading } from '../../e2e/backupActions';
import { openSettings, pressButton } from '../../e2e/preview';
import { buildArchive, buildReturnWithChildren } from '../../support/backupFixtures';
import { buildItemPhoto, buildReturnItem } from '../../support/recordBuilders';

const jacket = buildReturnWithChildren();
const lamp = buildReturnItem({ title: 'Desk lamp' });
const shoes = buildReturnItem({ title: 'Trail shoes, size 42' });
const kettle = buildReturnItem({ title: 'Kettle' });

const buildTombstone = ({ id, updatedAt }) => ({
  id,
  updatedAt: updatedAt + 1,
  deletedAt: updatedAt + 1,
  versionVector: {},
});

const MISSING_PHOTO_RECORDS = {
  returnItems: [lamp],
  itemPhotos: [buildItemPhoto({ returnId: lamp.id })],
};
const CHANGED_RECORDS = { returnItems: [lamp, buildTombstone(shoes), kettle] };
const CHANGED_BACKUP = {
  ...jacket,
  returnItems: [
    ...jacket.returnItems,
    { ...lamp, updatedAt: lamp.updatedAt + 1 },
    shoes,
    buildTombstone(kettle),
  ],
  itemPhotos: [...jacket.itemPhotos, ...MISSING_PHOTO_RECORDS.itemPhotos],
};

function createScene(name, options, prepareScreen) {
  return {
    name,
    ...options,
    async prepare(page) {
      await openBackupScreen(page);
      await prepareScreen?.(page);
    },
  };
}

const backUpUntil = (heading) => async (page) => {
  await pressButton(page, 'Create backup');
  await waitForHeading(page, heading);
};

async function previewBackup(page, data, heading = 'Restore this backup?') {
  await chooseBackupFile(page, await buildArchive(data));
  await waitForHeading(page, heading);
}

export const scenes = [
  createScene('backup-start', { query: { sampleData: 1 } }),
  createScene('backup-empty', {}),
  createScene('restore-progress', { query: { cloudFault: 'slow' } }, (page) =>
    previewBackup(page, jacket, 'Looking for changes'),
  ),
  createScene('backup-ready', { query: { sampleData: 1 } }, backUpUntil('Your backup is ready')),
  createScene(
    'backup-photos-left-out',
    { records: MISSING_PHOTO_RECORDS, query: { cloudFault: 'off' } },
    backUpUntil('1 photo left out'),
  ),
  createScene('restore-preview', { records: CHANGED_RECORDS }, (page) =>
    previewBackup(page, CHANGED_BACKUP),
  ),
  createScene('restore-confirm-deletion', { records: CHANGED_RECORDS }, async (page) => {
    await previewBackup(page, CHANGED_BACKUP);
    await pressButton(page, 'Restore');
  }),
  createScene('restore-nothing', { records: { returnItems: [lamp] } }, (page) =>
    previewBackup(page, { returnItems: [lamp] }, 'Nothing to restore'),
  ),
  createScene('restore-done', {}, async (page) => {
    await previewBackup(page, jacket);
    await pressButton(page, 'Restore');
    await waitForHeading(page, 'Backup restored');
  }),
  createScene('restore-refused', {}, async (page) => {
    await chooseBackupFile(page, Buffer.from('%PDF-1.7'));
    await waitForHeading(page, 'Not a Boxback backup');
  }),
  {
    name: 'export-empty',
    async prepare(page) {
      await openSettings(page);
      await pressButton(page, 'Export as a spreadsheet');
    },
  },
];
