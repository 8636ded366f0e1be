const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// DataTransport uploads ML Kit's usage metrics, and drops them when it discovers no backend.
// Firebase serves only remote notifications.
// The scanner needs MlKitInitProvider and MlKitComponentDiscoveryService: never list them.
const REMOVED_COMPONENTS = {
  service: [
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
  receiver: [
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  ],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
};

function createRemovalElement(name) {
  // Lint cannot resolve the classes of transitive dependencies.
  return {
    $: {
      'android:name': name,
      'tools:node': 'remove',
      'tools:ignore': 'Instantiatable,MissingClass',
    },
  };
}

/** Removes the reporting and push components that Maven dependencies merge into the manifest. */
module.exports = function withoutTelemetry(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    for (const [tag, names] of Object.entries(REMOVED_COMPONENTS)) {
      const otherElements = (application[tag] ?? []).filter(
        ({ $ }) => !names.includes($['android:name']),
      );
      application[tag] = [...otherElements, ...names.map(createRemovalElement)];
    }
    return config;
  });
};
