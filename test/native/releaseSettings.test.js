import path from 'node:path';
import { parseEnv } from 'node:util';
import { transformSync } from '@babel/core';
import { readText } from './projectFiles.js';

const compileEntry = source =>
  transformSync(source, {
    filename: path.resolve('index.js'),
    envName: 'production',
  }).code;

const setEnvironment = variables =>
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });

afterEach(() => jest.restoreAllMocks());

test('inlines every setting of .env.release.example into index.js', () => {
  const names = Object.keys(parseEnv(readText('.env.release.example')));
  setEnvironment(
    Object.fromEntries(names.map(name => [name, `value-of-${name}`])),
  );

  const inlinedNames = compileEntry(readText('index.js')).match(
    /(?<=value-of-)\w+/g,
  );

  expect(new Set(inlinedNames)).toEqual(new Set(names));
});

test.each([
  ['missing', {}],
  ['blank', { EXAMPLE_SETTING: '' }],
])('a %s setting fails the build with its name', (description, variables) => {
  setEnvironment(variables);

  expect(() =>
    compileEntry(
      "import { EXAMPLE_SETTING } from '@env'; use(EXAMPLE_SETTING);",
    ),
  ).toThrow('"EXAMPLE_SETTING" is not defined');
});
