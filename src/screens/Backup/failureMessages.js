import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_DOCUMENT_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../../backup/backupFormat';
import { formatFileSize } from './formatFileSize';

const ARCHIVE_LIMIT = formatFileSize(MAX_ARCHIVE_BYTE_COUNT);
const UNPACKED_LIMIT = formatFileSize(MAX_UNPACKED_BYTE_COUNT);
const DOCUMENT_LIMIT = formatFileSize(MAX_DOCUMENT_BYTE_COUNT);

const FIND_BACKUP = 'Look for a file whose name starts with “Boxback-backup”.';
const USE_ORIGINAL = 'Use the original file, or make a new backup.';

const BACKUP_FAILURES = {
  tooManyPhotos: {
    title: 'Too much for one backup',
    message: `A backup holds up to ${ARCHIVE_LIMIT}. Delete the photos of old returns and try again.`,
  },
  tooManyRecords: {
    title: 'Too much for one backup',
    message: `A backup holds up to ${DOCUMENT_LIMIT} of text. Delete old returns and try again.`,
  },
  diskFull: {
    title: 'Not enough space',
    message: 'This device has no room for the backup file. Free up some space and try again.',
  },
  failed: {
    title: 'Couldn’t create the backup',
    message: 'The file couldn’t be written. Your returns are unchanged. Try again.',
  },
};

// Each of these is found before anything changes.
const FILE_REFUSALS = {
  notZip: { title: 'Not a Boxback backup', message: `This isn’t a zip file. ${FIND_BACKUP}` },
  foreign: {
    title: 'Not a Boxback backup',
    message: `This zip file has no Boxback backup in it. ${FIND_BACKUP}`,
  },
  multipleBackups: {
    title: 'More than one backup',
    message: 'This zip file holds several backups. Choose a file with just one.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'Its end is missing. Download or copy it again.',
  },
  newerFormat: {
    title: 'Update Boxback first',
    message: 'A newer version of Boxback made this backup. Update the app and try again.',
  },
  encrypted: {
    title: 'This file has a password',
    message: 'Unzip it on a computer and zip it again without one.',
  },
  unsupportedCompression: {
    title: 'Unusual zip format',
    message: 'Boxback can’t unpack its compression. Zip it again with the standard settings.',
  },
  archiveTooLarge: {
    title: 'This file is too large',
    message: `A backup can be up to ${ARCHIVE_LIMIT}. ${FIND_BACKUP}`,
  },
  unpackedTooLarge: {
    title: 'This file is too large',
    message: `It unpacks to more than the limit of ${UNPACKED_LIMIT}. ${USE_ORIGINAL}`,
  },
  documentTooLarge: {
    title: 'This file is too large',
    message: `Its list of returns unpacks to more than the limit of ${DOCUMENT_LIMIT}. ${USE_ORIGINAL}`,
  },
  damagedArchive: {
    title: 'This backup is damaged',
    message: `Part of the zip file is corrupt. ${USE_ORIGINAL}`,
  },
  damagedDocument: {
    title: 'This backup is damaged',
    message: `Its list of returns (backup.json) was edited or can’t be read. ${USE_ORIGINAL}`,
  },
  missingImage: {
    title: 'This backup is damaged',
    message: `A photo was removed from it or renamed. ${USE_ORIGINAL}`,
  },
  damagedImage: {
    title: 'This backup is damaged',
    message: `A photo in it was edited or is corrupt. ${USE_ORIGINAL}`,
  },
};

const RESTORE_FAILURES = {
  diskFull: {
    title: 'Not enough space',
    message: 'Restoring needs about twice the backup’s size. Free up some space and try again.',
  },
  notSaved: {
    title: 'Not saved yet',
    message:
      'Your returns are restored, but this device couldn’t save them. Free up some space and keep Boxback open: it keeps trying.',
  },
  failed: {
    title: 'Couldn’t read the file',
    message: 'If it’s in a cloud drive, download it to this device first and try again.',
  },
};

/** `operationName` is 'backup' or 'restore'. `code` is a BackupError's. */
export function getFailureMessage(operationName, code) {
  if (operationName === 'backup') {
    return { ...BACKUP_FAILURES[code], retryLabel: 'Try again' };
  }
  if (code in RESTORE_FAILURES) {
    return { ...RESTORE_FAILURES[code], retryLabel: 'Try again' };
  }
  const { title, message } = FILE_REFUSALS[code];
  return { title, message: `${message} Nothing was changed.`, retryLabel: 'Choose another' };
}
