import { randomUUID } from 'node:crypto';
import { deleteAsync } from 'expo-file-system/legacy';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { files as deviceFiles } from '../../src/services/files';

// The adapter runs on the in-memory native module that expo-file-system provides for Jest.
describe.each([
  ['files', deviceFiles],
  ['fakeFiles', createFakeFiles()],
])('%s', (_name, files) => {
  let directoryUri;
  let uri;
  let otherUri;

  beforeEach(() => {
    const directory = `${randomUUID()}/nested`;
    directoryUri = files.getDocumentUri(directory);
    uri = files.getDocumentUri(`${directory}/first.bin`);
    otherUri = files.getCacheUri(`${directory}/second.bin`);
  });

  const readByteValues = async (fileUri) => [...(await files.readBytes(fileUri))];

  test('writeText creates the parent directories and keeps non-ASCII text', async () => {
    files.writeText(uri, 'Größe 42 – 返品');
    expect(await files.readText(uri)).toBe('Größe 42 – 返品');
  });

  test('writeBytes replaces a longer file completely', async () => {
    files.writeBytes(uri, Uint8Array.of(1, 2, 3));
    files.writeBytes(uri, Uint8Array.of(9));
    expect(await readByteValues(uri)).toEqual([9]);
  });

  test('getByteCount counts bytes, not characters', () => {
    files.writeText(uri, '€');
    expect(files.getByteCount(uri)).toBe(3);
  });

  test('getMd5 returns null for a missing file', () => {
    expect(files.getMd5(uri)).toBeNull();
  });

  test('readBytes rejects for a missing file', async () => {
    await expect(files.readBytes(uri)).rejects.toThrow();
  });

  test('copyFile overwrites the destination and keeps the source', async () => {
    files.writeText(uri, 'new');
    files.writeText(otherUri, 'previous');
    await files.copyFile(uri, otherUri);
    expect([await files.readText(uri), await files.readText(otherUri)]).toEqual(['new', 'new']);
  });

  test('moveFile creates the destination directory and removes the source', async () => {
    files.writeText(uri, 'content');
    await files.moveFile(uri, otherUri);
    expect([files.hasFile(uri), files.hasFile(otherUri)]).toEqual([false, true]);
  });

  test('deleteFile is idempotent', () => {
    files.writeText(uri, 'content');
    files.deleteFile(uri);
    files.deleteFile(uri);
    expect(files.hasFile(uri)).toBe(false);
  });

  test('listFileNames returns names without their directory', () => {
    files.writeText(uri, 'content');
    expect(files.listFileNames(directoryUri)).toEqual(['first.bin']);
  });

  test('listFileNames returns an empty array for a missing directory', () => {
    expect(files.listFileNames(directoryUri)).toEqual([]);
  });

  test('a writer appends its chunks in order', async () => {
    const writer = files.openWriter(uri);
    writer.writeBytes(Uint8Array.of(1, 2));
    writer.writeBytes(Uint8Array.of(3));
    writer.close();
    expect(await readByteValues(uri)).toEqual([1, 2, 3]);
  });

  test('a reader returns chunks from its offset, then an empty array', () => {
    files.writeBytes(uri, Uint8Array.of(1, 2, 3, 4));
    const reader = files.openReader(uri);
    reader.seek(1);
    const chunks = [2, 2, 2].map((maxByteCount) => [...reader.readBytes(maxByteCount)]);
    reader.close();
    expect(chunks).toEqual([[2, 3], [4], []]);
  });
});

test('fakeFiles.getMd5 returns the RFC 1321 digest of "abc"', () => {
  const files = createFakeFiles();
  files.writeText('file:///abc', 'abc');
  expect(files.getMd5('file:///abc')).toBe('900150983cd24fb0d6963f7d28e17f72');
});

test('files.deleteLargeFile requests an asynchronous, idempotent deletion', async () => {
  await deviceFiles.deleteLargeFile('file:///cache/backup.zip');
  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/backup.zip', { idempotent: true });
});
