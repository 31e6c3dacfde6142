const { withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_DEBUG_SIGNING = /(release \{[^}]*)signingConfig signingConfigs\.debug/;
const RELEASE_SIGNING = 'signingConfig signingConfigs.release';

// Gradle reads the variables when it builds, so no secret is written to the generated project.
const SIGNING_CONFIG = `signingConfigs {
        release {
            def keystorePath = System.getenv('BECKON_KEYSTORE_PATH')
            if (keystorePath) {
                storeFile = file(keystorePath)
                storePassword = System.getenv('BECKON_KEYSTORE_PASSWORD')
                keyAlias = System.getenv('BECKON_KEY_ALIAS')
                keyPassword = System.getenv('BECKON_KEY_PASSWORD')
            }
        }`;

const ENVIRONMENT_CHECK = `
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        def missingNames = [
            'BECKON_KEYSTORE_PATH', 'BECKON_KEYSTORE_PASSWORD', 'BECKON_KEY_ALIAS', 'BECKON_KEY_PASSWORD'
        ].findAll { variableName -> !System.getenv(variableName) }
        if (missingNames) {
            throw new GradleException("Release signing needs these environment variables: \${missingNames.join(', ')}")
        }
    }
}
`;

function addReleaseSigning(buildScript) {
  if (buildScript.includes(RELEASE_SIGNING)) return buildScript;
  if (!RELEASE_DEBUG_SIGNING.test(buildScript)) {
    throw new Error(
      `withReleaseSigning: app/build.gradle does not match ${RELEASE_DEBUG_SIGNING}.`,
    );
  }
  const signedScript = buildScript
    .replace(RELEASE_DEBUG_SIGNING, `$1${RELEASE_SIGNING}`)
    .replace('signingConfigs {', SIGNING_CONFIG);
  return signedScript + ENVIRONMENT_CHECK;
}

/** Expo's template signs release builds with the public debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = addReleaseSigning(modConfig.modResults.contents);
    return modConfig;
  });
};
