const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** `android.blockedPermissions` would also remove INTERNET from debug builds, which need Metro. */
module.exports = function withOfflineRelease(config) {
  return withAndroidFile(config, {
    filePath: 'app/src/release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
