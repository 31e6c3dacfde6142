const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-notifications depends on Firebase for push, which Beckon does not use. Firebase and Play
// Billing both depend on datatransport, which uploads telemetry.
const REMOVED_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: [
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ],
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.components.ComponentDiscoveryService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
  ],
};

// Firebase is not on the app's compile classpath, so Android lint cannot resolve these classes or
// their superclasses. An Instantiatable finding would fail the release build.
const LINT_CHECKS = 'Instantiatable,MissingClass';

module.exports = function withFirebaseRemoved(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [tag, classNames] of Object.entries(REMOVED_COMPONENTS)) {
      const otherElements = (application[tag] ?? []).filter(
        (element) => !classNames.includes(element.$['android:name']),
      );
      const removalMarkers = classNames.map((className) => ({
        $: { 'android:name': className, 'tools:node': 'remove', 'tools:ignore': LINT_CHECKS },
      }));
      application[tag] = [...otherElements, ...removalMarkers];
    }
    return modConfig;
  });
};
