// Keeps the seller's photos on the device: no network, no backup, no transfer.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Outranks every other manifest. Debug builds keep the permission, to reach Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/** Writes a file beneath android/app/src. */
const withAndroidSourceFile: ConfigPlugin<{ path: string; text: string }> = (
  config,
  { path, text },
) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const file = join(project.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, text);
      return project;
    },
  ]);

/** From Android 12 on, `allowBackup` no longer stops a transfer to a new phone. */
const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backup';
    return project;
  });

/** Documents holds the photos and the database. */
const withDocumentsOutOfICloud: ConfigPlugin = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-backup',
      comment: '//',
    }).contents;
    return project;
  });

const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withAndroidSourceFile, { path: 'release/AndroidManifest.xml', text: RELEASE_MANIFEST }],
    [withAndroidSourceFile, { path: 'main/res/xml/no_backup.xml', text: EXTRACTION_RULES }],
    withExtractionRules,
    withDocumentsOutOfICloud,
  ]);

export default withPrivacy;
