import { DRIVE_ERROR_CODES } from '../constants/cloudDrive';
import { SYNC_PROBLEMS } from '../constants/sync';

// In order of precedence. The next sync finds the reason for an unavailable drive.
const PROBLEMS_BY_ERROR_CODE = {
  [DRIVE_ERROR_CODES.storageFull]: SYNC_PROBLEMS.storageFull,
  [DRIVE_ERROR_CODES.unreachable]: SYNC_PROBLEMS.unreachable,
  [DRIVE_ERROR_CODES.unavailable]: SYNC_PROBLEMS.unreachable,
  [DRIVE_ERROR_CODES.failed]: SYNC_PROBLEMS.refused,
};

export function getErrorProblem(error) {
  return PROBLEMS_BY_ERROR_CODE[error.code] ?? SYNC_PROBLEMS.refused;
}

/** iCloud accepts every write and reports its errors later, in the listing. */
export function getExchangeProblem({ view, error, photoUploads }) {
  if (error) {
    return getErrorProblem(error);
  }
  if (photoUploads?.isStorageFull) {
    return SYNC_PROBLEMS.storageFull;
  }
  const code = Object.keys(PROBLEMS_BY_ERROR_CODE).find((key) => view.uploadErrorCodes.has(key));
  return PROBLEMS_BY_ERROR_CODE[code] ?? (view.hasNewerFormat ? SYNC_PROBLEMS.newerFormat : null);
}

/** True for a problem that only a finished exchange can clear. */
export function isExchangeProblem(problem) {
  return [...Object.values(PROBLEMS_BY_ERROR_CODE), SYNC_PROBLEMS.newerFormat].includes(problem);
}
