import '../dev/functions/disableMetadataProbe.js';

import { readFileSync } from 'node:fs';

import { declaredParams } from 'firebase-functions/params';

import { createFunctions } from './createFunctions.js';
import * as releaseFunctions from './index.js';
import { requireSetting } from './lib/settings.js';

// Loading any of these with the entry would add it to every function's cold start.
jest.mock('@apple/app-store-server-library', () => {
  throw new Error('The App Store library must be imported on first use.');
});
jest.mock('@googleapis/androidpublisher', () => {
  throw new Error('The Play library must be imported on first use.');
});
jest.mock('nodemailer', () => {
  throw new Error('nodemailer must be imported on first use.');
});
jest.mock('openai', () => {
  throw new Error('openai must be imported on first use.');
});

const listSecretNames = name =>
  releaseFunctions[name].__endpoint.secretEnvironmentVariables.map(
    ({ key }) => key,
  );

test('exports every function that createFunctions builds', () => {
  expect(Object.keys(releaseFunctions).sort()).toEqual(
    Object.keys(createFunctions({})).sort(),
  );
});

test.each([
  ['generateDocument', ['DRAFTING_API_KEY']],
  ['sendDocument', ['SMTP_PASSWORD']],
  ['sync', []],
])('%s can read only the secrets %j', (name, expected) => {
  expect(listSecretNames(name)).toEqual(expected);
});

test('a missing setting is named', () => {
  const parameter = declaredParams.find(({ name }) => name === 'OPERATOR_NAME');

  expect(() => requireSetting(parameter)).toThrow(/OPERATOR_NAME is not set/);
});

test('every setting is documented', () => {
  const manual = readFileSync('docs/deploying.md', 'utf8');
  const names = declaredParams.map(({ name }) => name);

  expect(names.filter(name => !manual.includes(`\`${name}\``))).toEqual([]);
});
