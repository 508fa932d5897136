// Android settings for which Expo's config has no field.
import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Attaching a keyboard with a trackpad, or moving to another screen, must not restart the app. */
const withoutRestarts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    const changes = new Set([...handled, 'density', 'navigation', 'touchscreen']);
    activity['android:configChanges'] = [...changes].join('|');
    return project;
  });

/** Saving to the gallery needs this permission up to Android 10 only. */
const withLegacyStorageOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    for (const { $ } of project.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign($, { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' });
    }
    return project;
  });

const withLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (project) => {
    for (const { $ } of project.modResults.resources.style ?? []) {
      if ($.name === 'AppTheme') $.parent = 'Theme.AppCompat.Light.NoActionBar';
    }
    return project;
  });

/** LiteRT's libraries share a namespace, which version 9 of the Gradle plugin refuses by default. */
const withSharedNamespaces: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(project.modResults, 'android.uniquePackageNames', 'false');
    return project;
  });

const withAndroidTuning: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutRestarts,
    withLegacyStorageOnly,
    withLightTheme,
    withSharedNamespaces,
  ]);

export default withAndroidTuning;
