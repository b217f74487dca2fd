import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../package.json';
import { readAutolinkedLibraries, readText } from './projectFiles.js';

const NATIVE_LIBRARY_NAMES = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    fs
      .readdirSync(`node_modules/${name}`)
      .some(entry => /^(android|ios)$|\.podspec$/.test(entry)),
);

const libraries = readAutolinkedLibraries();

const readPermissions = manifestPath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'uses-permission',
  }).parse(readText(manifestPath)).manifest['uses-permission'] ?? [];

test.each(NATIVE_LIBRARY_NAMES)('%s autolinks on both platforms', name => {
  expect(libraries[name].platforms).toMatchObject({
    android: { packageInstance: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

test('the merged Android manifest has only the permissions that the app uses', () => {
  const permissions = [
    'android/app',
    ...Object.values(libraries).map(
      library => library.platforms.android.sourceDir,
    ),
  ]
    .map(directory => `${directory}/src/main/AndroidManifest.xml`)
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(readPermissions);
  const names = new Set(
    permissions.map(permission => permission['android:name']),
  );
  permissions
    .filter(permission => permission['tools:node'] === 'remove')
    .forEach(permission => names.delete(permission['android:name']));

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
    'com.android.vending.BILLING',
  ]);
});

test.each([
  [
    'react-native-permissions',
    'ios/Podfile',
    "node_require('react-native-permissions/scripts/setup.rb')",
  ],
  [
    'react-native-permissions',
    'ios/Podfile',
    "setup_permissions(['Camera', 'Microphone'])",
  ],
  [
    'react-native-screens',
    'android/app/src/main/java/com/chalkbill/app/MainActivity.kt',
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  ],
  [
    'react-native-image-picker',
    'android/app/build.gradle',
    'androidx.activity:activity:1.9',
  ],
  ['react-native-iap', 'android/gradle.properties', /^openiapStore=play$/m],
  ['react-native-iap', 'android/build.gradle', 'kotlinVersion = "2.1.20"'],
  ['react-native-nitro-image', 'android/build.gradle', 'minSdkVersion = 26'],
  ['async-storage', 'android/gradle.properties', /^newArchEnabled=true$/m],
])('%s is set up in %s with %s', (name, filePath, expected) => {
  expect(readText(filePath)).toMatch(expected);
});

describe('patches', () => {
  const readAndroidSource = (name, filePath) =>
    readText(
      `${libraries[name].platforms.android.sourceDir}/src/main/java/com/${filePath}`,
    );

  test("html-to-pdf does not log the document's HTML", () => {
    expect(
      readAndroidSource(
        'react-native-html-to-pdf',
        'htmltopdf/HtmlToPdfModule.kt',
      ),
    ).not.toMatch(/Log\..*\$(options|htmlString)/);
  });

  test('image-picker does not leave a copy of the original photo', () => {
    expect(
      readAndroidSource('react-native-image-picker', 'imagepicker/Utils.java'),
    ).not.toMatch(/\buri = getAppSpecificStorageUri/);
  });

  test('sensitive-info needs no screen lock for an item without access control', () => {
    expect(
      readAndroidSource(
        'react-native-sensitive-info',
        'sensitiveinfo/internal/crypto/CryptoManager.kt',
      ),
    ).toMatch(
      /if \(resolution\.requiresAuthentication .*\s+try \{\s+builder\.setUnlockedDeviceRequired/,
    );
  });
});
