import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import sharp from 'sharp';
import { LANGUAGES } from '@/domain/settings';

const INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images', 'i18n/native'];
const PROMPTS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let root;
const read = (path) => readFileSync(join(root, path), 'utf8');
const readAndroid = (path) => XML.parseXMLAsync(read(`android/app/src/${path}`));

beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const input of INPUTS) cpSync(input, join(root, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  execFileSync(resolve('node_modules/.bin/tsx'), [resolve('tools/native/prebuild.ts')], {
    cwd: root,
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(root, { recursive: true }));

test('package.json is left as it was', () => {
  expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
});

describe('Android', () => {
  /** Merges as Gradle does: the libraries, then the app, then the build type. */
  async function permissionsOf(buildType) {
    const manifests = [
      ...globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'),
      ...['main', buildType].map((set) =>
        join(root, 'android/app/src', set, 'AndroidManifest.xml'),
      ),
    ];
    const permissions = {};
    for (const file of manifests) {
      const { manifest } = await XML.parseXMLAsync(readFileSync(file, 'utf8'));
      for (const { $ } of manifest['uses-permission'] ?? []) {
        const name = $['android:name'].replace('android.permission.', '');
        if ($['tools:node'] === 'remove') delete permissions[name];
        else permissions[name] = $['android:maxSdkVersion'] ?? 'always';
      }
    }
    return permissions;
  }

  const application = async () =>
    (await readAndroid('main/AndroidManifest.xml')).manifest.application[0];

  test('a release asks for the camera and, up to Android 10, to save: nothing else', async () => {
    expect(await permissionsOf('release')).toEqual({
      CAMERA: 'always',
      WRITE_EXTERNAL_STORAGE: '29',
    });
  });

  test('a debug build can reach Metro', async () => {
    expect(await permissionsOf('debug')).toHaveProperty('INTERNET');
  });

  test('nothing is backed up or moved to a new phone', async () => {
    const { $ } = await application();
    expect($['android:allowBackup']).toBe('false');
    const rules = await readAndroid(`main/res/${$['android:dataExtractionRules'].slice(1)}.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [{ exclude }] = rules['data-extraction-rules'][route];
      expect(exclude.map((rule) => rule.$)).toEqual(
        ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
          domain,
          path: '.',
        })),
      );
    }
  });

  test('the app turns, resizes and takes a keyboard without restarting', async () => {
    const [{ $ }] = (await application()).activity;
    expect($['android:screenOrientation']).toBe('unspecified');
    expect($['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        ...['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize', 'density'],
        ...['keyboard', 'keyboardHidden', 'navigation', 'locale', 'layoutDirection'],
      ]),
    );
  });

  test('it has its label, is light, and mirrors', async () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Listing Photos<');
    const { style } = (await readAndroid('main/res/values/styles.xml')).resources;
    expect(style.find(({ $ }) => $.name === 'AppTheme').$.parent).toContain('.Light.');
    expect((await application()).$['android:supportsRtl']).toBe('true');
  });

  test('the build is set up for LiteRT', () => {
    expect(read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['android.minSdkVersion=26', 'android.uniquePackageNames=false']),
    );
    expect(read('android/app/proguard-rules.pro')).toContain('-dontwarn org.tensorflow.lite.**');
  });
});

describe('iOS', () => {
  const info = () => plist.parse(read('ios/ListingPhotos/Info.plist'));
  const xcodeProject = () => read('ios/ListingPhotos.xcodeproj/project.pbxproj');

  test('it has its label and is light', () => {
    expect(info().CFBundleDisplayName).toBe('Listing Photos');
    expect(info().UIUserInterfaceStyle).toBe('Light');
  });

  test('an iPad may turn any way and share its screen', () => {
    expect(xcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(new Set(info()['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
    expect(info().UIRequiresFullScreen).toBe(false);
  });

  test('Documents is taken out of backups at launch, and is not shared', () => {
    expect(read('ios/ListingPhotos/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true[^}]+setResourceValues/,
    );
    expect(info().UIFileSharingEnabled).toBeFalsy();
  });

  test('it can prompt for the camera and the photo library only', () => {
    const keys = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(PROMPTS);
  });

  test.each(LANGUAGES)('the prompts are in %s', (language) => {
    const tag = info().CFBundleLocalizations.find((name) => name.startsWith(language));
    const strings = read(`ios/ListingPhotos/Supporting/${tag}.lproj/InfoPlist.strings`);
    expect(xcodeProject()).toContain(`${tag}.lproj/InfoPlist.strings`);
    for (const key of PROMPTS) {
      const [, text] = strings.match(`"${key}" = "([^"]+)";`);
      expect(text === info()[key]).toBe(language === 'en');
    }
  });

  test('the icon is opaque, as the App Store demands', async () => {
    const [icon] = globSync(join(root, 'ios/ListingPhotos/Images.xcassets/AppIcon*/*.png'));
    expect(await sharp(icon).stats()).toMatchObject({ isOpaque: true });
  });
});
