// Checks the structure of records that come from storage, the cloud or a backup. Form rules
// (lengths, date order, future dates) do not apply here, and unknown fields are allowed.
import { ALL_STATUSES, STATUS_SEQUENCE } from '../constants/statuses';
import { SYMBOLOGIES } from '../constants/symbologies';
import { isCalendarDate } from './calendarDates';
import { parseCloudAssetRef } from './photoPaths';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;
const MAX_FRACTION_DIGITS = 4;

const isText = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isUuid = (value) => isText(value) && UUID_PATTERN.test(value);
const isNaturalNumber = (value) => Number.isSafeInteger(value) && value >= 0;
const isObject = (value) => typeof value === 'object' && value !== null;
const isVersionVector = (value) => isObject(value) && Object.values(value).every(isNaturalNumber);
const isCloudAssetRef = (value) => isText(value) && parseCloudAssetRef(value) !== null;
const allowNull = (isValid) => (value) => value === null || isValid(value);
const allowOnly = (allowedValues) => (value) => allowedValues.includes(value);

const COMMON_FIELDS = {
  id: isUuid,
  updatedAt: isNaturalNumber,
  deletedAt: allowNull(isNaturalNumber),
};

const CHILD_FIELDS = { ...COMMON_FIELDS, returnId: isUuid, isCascadeDelete: isBoolean };

const TOMBSTONE_FIELDS = {
  returnItems: { ...COMMON_FIELDS, versionVector: isVersionVector },
  // A tombstone that was rebuilt from the deletion index has no returnId.
  returnCodes: { ...CHILD_FIELDS, returnId: allowNull(isUuid) },
  itemPhotos: { ...CHILD_FIELDS, returnId: allowNull(isUuid) },
};

const LIVE_FIELDS = {
  returnItems: {
    ...TOMBSTONE_FIELDS.returnItems,
    title: isText,
    seller: isText,
    orderRef: isText,
    trackingNumber: isText,
    notes: isText,
    currency: (value) => isText(value) && CURRENCY_PATTERN.test(value),
    fractionDigits: (value) => isNaturalNumber(value) && value <= MAX_FRACTION_DIGITS,
    expectedRefundMinor: allowNull(isNaturalNumber),
    actualRefundMinor: allowNull(isNaturalNumber),
    itemReceivedAt: allowNull(isCalendarDate),
    sentAt: allowNull(isCalendarDate),
    sellerReceivedAt: allowNull(isCalendarDate),
    refundedAt: allowNull(isCalendarDate),
    returnDeadline: allowNull(isCalendarDate),
    status: allowOnly(ALL_STATUSES),
    statusBeforeClose: allowNull(allowOnly(STATUS_SEQUENCE)),
    createdAt: isNaturalNumber,
  },
  returnCodes: {
    ...CHILD_FIELDS,
    origin: allowOnly(['scanned', 'created', 'imported']),
    symbology: allowOnly(Object.keys(SYMBOLOGIES)),
    payload: isText,
    isGs1: isBoolean,
    label: isText,
    sortIndex: isNaturalNumber,
    sourcePhotoId: allowNull(isUuid),
    createdAt: isNaturalNumber,
  },
  itemPhotos: {
    ...CHILD_FIELDS,
    photoType: allowOnly(['item', 'codeSource']),
    cloudAssetRef: isCloudAssetRef,
    width: isNaturalNumber,
    height: isNaturalNumber,
    takenAt: isNaturalNumber,
  },
};

/** `kind` is one of RECORD_KINDS. `record` may be any parsed JSON value. */
export function isValidRecord(kind, record) {
  if (!isObject(record)) {
    return false;
  }
  const fields = record.deletedAt === null ? LIVE_FIELDS[kind] : TOMBSTONE_FIELDS[kind];
  for (const name in fields) {
    if (!fields[name](record[name])) {
      return false;
    }
  }
  return true;
}
