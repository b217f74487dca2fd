import fs from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { createAndroidResources } from '../../scripts/icons/androidResources.js';
import { fonts } from '../../src/theme/typography.js';
import { readText } from './projectFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';

const buildScript = readText('android/app/build.gradle');

const xmlPaths = fs
  .readdirSync(MAIN_DIRECTORY, { recursive: true })
  .filter(name => name.endsWith('.xml'))
  .map(name => path.join(MAIN_DIRECTORY, name));

const listDefinedResources = filePath => {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? [
        ...readText(filePath).matchAll(/<(color|string|style) name="(\w+)"/g),
      ].map(([, tag, name]) => `@${tag}/${name}`)
    : [`@${type}/${path.basename(filePath, '.xml')}`];
};

test.each(xmlPaths)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test('defines every resource that it references', () => {
  const definedResources = xmlPaths.flatMap(listDefinedResources);
  // AppCompat defines the abc_ resources.
  const references = xmlPaths.flatMap(
    filePath => readText(filePath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(references).toContain('@mipmap/ic_launcher');
  expect(
    references.filter(reference => !definedResources.includes(reference)),
  ).toEqual([]);
});

test('has the application id', () => {
  expect(buildScript).toContain('applicationId "com.chalkbill.app"');
});

test('starts the component that index.js registers', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/com/chalkbill/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('names no keystore or password', () => {
  expect(buildScript).not.toMatch(
    /debug\.keystore|signingConfigs\.debug|Password[ =]+["']/,
  );
});

test("copies an existing font file to each of the theme's family names", () => {
  const faces = JSON.parse(buildScript.match(/(\[.*\])\.each \{ face/)[1]);
  const [, sourceTemplate] = buildScript.match(/from "(.*\.ttf)"/);
  const [, renamePattern, replacement] = buildScript.match(
    /rename "(.*)", "(.*)"/,
  );

  const familyNames = faces
    .map(face =>
      path.join('android/app', sourceTemplate.replace(/\$\{face\}/g, face)),
    )
    .filter(sourcePath => fs.existsSync(sourcePath))
    .map(sourcePath =>
      path
        .basename(sourcePath, '.ttf')
        .replace(new RegExp(renamePattern), replacement),
    );

  expect(familyNames).toEqual(Object.values(fonts));
});

test.each(
  Object.entries(createAndroidResources()).filter(([filePath]) =>
    filePath.endsWith('.xml'),
  ),
)('%s matches the output of `npm run icons`', (filePath, expected) => {
  expect(readText(filePath)).toBe(expected);
});
