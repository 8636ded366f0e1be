/** Version of the record format on the device, in the cloud and in backups. */
export const FORMAT_VERSION = 1;

/** The tables whose records sync and go into backups. A record's kind is its table name. */
export const RECORD_KINDS = ['returnItems', 'returnCodes', 'itemPhotos'];

/** ItemPhoto fields that never leave the device. */
export const DEVICE_ONLY_PHOTO_FIELDS = ['localPath', 'uploadState'];

/** Relative to the app's document directory. */
export const PHOTO_DIRECTORY = 'photos';
