import fs from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { PNG } from 'pngjs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createIosAssets } from '../../scripts/icons/iosAssets.js';
import { fonts } from '../../src/theme/typography.js';
import { readText } from './projectFiles.js';

const CATALOG = 'ios/Chalkbill/Images.xcassets';

const info = plist.parse(readText('ios/Chalkbill/Info.plist'));
const privacyManifest = plist.parse(
  readText('ios/Chalkbill/PrivacyInfo.xcprivacy'),
);
const { objects } = parseProject(
  readText('ios/Chalkbill.xcodeproj/project.pbxproj'),
);

const findObject = isa =>
  Object.values(objects).find(object => object.isa === isa);

const resourcePaths = findObject('PBXResourcesBuildPhase').files.map(id =>
  path.join('ios', objects[objects[id].fileRef].path),
);
const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'));

const configurations = objects[
  findObject('PBXNativeTarget').buildConfigurationList
].buildConfigurations.map(id => objects[id]);

test.each(configurations)(
  '$name has the bundle id, version, entry and team setting',
  ({ buildSettings }) => {
    expect(buildSettings).toMatchObject({
      DEVELOPMENT_TEAM: '$(APPLE_TEAM_ID)',
      ENTRY_FILE: 'index.js',
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'com.chalkbill.app',
    });
  },
);

test('starts the component that index.js registers', () => {
  expect(readText('ios/Chalkbill/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test.each(resourcePaths)('the resource %s exists', filePath => {
  expect(fs.existsSync(filePath)).toBe(true);
});

test("registers the bundled fonts and the Ionicons pod's font", () => {
  expect(info.UIAppFonts).toEqual([
    'Ionicons.ttf',
    ...fontPaths.map(filePath => path.basename(filePath)),
  ]);
});

test.each(Object.values(fonts))(
  'bundles a font whose PostScript name is %s',
  familyName => {
    // A font's name table is UTF-16BE.
    const encodedName = Buffer.from(familyName, 'utf16le').swap16();

    expect(
      fontPaths.filter(filePath =>
        fs.readFileSync(filePath).includes(encodedName),
      ),
    ).toHaveLength(1);
  },
);

test('explains each permission that the app uses, and no other', () => {
  const purpose = expect.stringContaining('invoice');
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: purpose,
    NSMicrophoneUsageDescription: purpose,
    NSPhotoLibraryAddUsageDescription: purpose,
    NSPhotoLibraryUsageDescription: purpose,
  });
});

test('bundles the privacy manifest', () => {
  expect(resourcePaths).toContain('ios/Chalkbill/PrivacyInfo.xcprivacy');
});

test('declares a reason for each restricted API category that a library uses', () => {
  expect(
    privacyManifest.NSPrivacyAccessedAPITypes.flatMap(
      api => api.NSPrivacyAccessedAPITypeReasons,
    ),
  ).toEqual(expect.arrayContaining(['35F9.1', 'C617.1', 'CA92.1', 'E174.1']));
});

test.each([
  'AudioData',
  'EmailAddress',
  'OtherUserContent',
  'PhotosorVideos',
  'PurchaseHistory',
  'UserID',
])('declares that it collects %s without tracking', dataType => {
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

test('the app icon is 1024 pixels square with no alpha channel', () => {
  const { width, height, alpha } = PNG.sync.read(
    fs.readFileSync(`${CATALOG}/AppIcon.appiconset/AppIcon.png`),
  );

  expect({ width, height, alpha }).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

describe('launch screen', () => {
  const storyboard = readText('ios/Chalkbill/LaunchScreen.storyboard');

  test('is well-formed', () => {
    expect(XMLValidator.validate(storyboard)).toBe(true);
  });

  test('uses an image and a color from the asset catalog', () => {
    const [, imageName] = storyboard.match(/ image="(\w+)"/);
    const [, colorName] = storyboard.match(/"backgroundColor" name="(\w+)"/);

    expect(fs.readdirSync(CATALOG)).toEqual(
      expect.arrayContaining([
        `${imageName}.imageset`,
        `${colorName}.colorset`,
      ]),
    );
  });
});

test.each(
  Object.entries(createIosAssets()).filter(([filePath]) =>
    filePath.endsWith('.json'),
  ),
)('%s matches the output of `npm run icons`', (filePath, expected) => {
  expect(JSON.parse(readText(filePath))).toEqual(JSON.parse(expected));
});
