import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const SIGNING_SCRIPT = `
if (project.hasProperty('AMPDECK_STORE_FILE')) {
    def releaseSigning = android.signingConfigs.create('release')
    releaseSigning.storeFile = file(project.property('AMPDECK_STORE_FILE'))
    releaseSigning.storePassword = project.property('AMPDECK_STORE_PASSWORD')
    releaseSigning.keyAlias = project.property('AMPDECK_KEY_ALIAS')
    releaseSigning.keyPassword = project.property('AMPDECK_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseSigning
}
`;

/** Signs the release build with the key that the Gradle properties name. See docs/release.md. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(SIGNING_SCRIPT)) {
      modConfig.modResults.contents += SIGNING_SCRIPT;
    }
    return modConfig;
  });

export default withReleaseSigning;
