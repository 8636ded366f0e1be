import { DRIVE_ERROR_CODES } from '../../constants/cloudDrive';
import { SYNC_TIMEOUT_MS } from '../../constants/sync';

const TIMED_METHOD_NAMES = [
  'getDriveStatus',
  'listFiles',
  'createFile',
  'copyFileToLocal',
  'deleteFile',
];

async function callWithTimeout(drive, methodName, parameters) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      const error = new Error(`${methodName} timed out after ${SYNC_TIMEOUT_MS} ms`);
      reject(Object.assign(error, { code: DRIVE_ERROR_CODES.unreachable }));
    }, SYNC_TIMEOUT_MS);
  });
  try {
    return await Promise.race([drive[methodName](...parameters), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns `drive` with a timeout on each call. A call that timed out may still take effect. */
export function createTimedDrive(drive) {
  return Object.fromEntries(
    TIMED_METHOD_NAMES.map((methodName) => [
      methodName,
      (...parameters) => callWithTimeout(drive, methodName, parameters),
    ]),
  );
}
