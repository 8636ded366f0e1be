const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

// A cap, not an allocation. 5,000 notes of 2,000 four-byte characters take 40 MB; the default is 6.
const DATABASE_SIZE_MB = 512;

// Rules with an <include> back up nothing else. Above 25 MB Android skips the whole cloud backup,
// so photos go only into a device-to-device transfer, which has no such cap.
const FULL_BACKUP_CONTENT = `<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
`;

const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
`;

function withDatabaseSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
}

/** Android 12 and later read `dataExtractionRules`; earlier versions read `fullBackupContent`. */
function withBackupAttributes(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return config;
  });
}

/** Sizes AsyncStorage's database on Android and includes it in the device's backup. */
module.exports = function withRecordStorage(config) {
  return withPlugins(config, [
    withDatabaseSize,
    withBackupAttributes,
    [
      withAndroidFile,
      { relativePath: 'main/res/xml/full_backup_content.xml', contents: FULL_BACKUP_CONTENT },
    ],
    [
      withAndroidFile,
      { relativePath: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
  ]);
};
