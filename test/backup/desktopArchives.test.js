// fixtures/original.zip is a format version 1 backup. The other files hold its entries, zipped
// again by Info-ZIP 3.0 (-rz, -fz, -0 to a pipe, -P) and by Python's zipfile.
import fs from 'node:fs';
import { createDevice, getDeviceData, restoreArchive } from '../support/backupFixtures';

async function restoreFixture(fileName) {
  const device = await createDevice();
  const bytes = new Uint8Array(fs.readFileSync(require.resolve(`./fixtures/${fileName}`)));
  await restoreArchive(device, bytes);
  return getDeviceData(device);
}

test('a format version 1 backup restores', async () => {
  const { returnItems, md5sByUri } = await restoreFixture('original.zip');
  expect(Object.values(returnItems)).toMatchObject([{ title: 'Crème brûlée torch' }]);
  expect(Object.values(md5sByUri)).toEqual(['c7f87caa181e4a7f22c814ab0d6f0f08']);
});

test.each([
  'info-zip-directory-comment.zip',
  'info-zip-zip64.zip',
  'info-zip-stored-descriptors.zip',
  'python-zip64-descriptors.zip',
])('%s restores the same data as the original', async (fileName) => {
  expect(await restoreFixture(fileName)).toEqual(await restoreFixture('original.zip'));
});

test.each([
  ['info-zip-password.zip', 'encrypted'],
  ['python-bzip2.zip', 'unsupportedCompression'],
])('%s is refused as %s', async (fileName, code) => {
  await expect(restoreFixture(fileName)).rejects.toMatchObject({ code });
});
