import { checkHermesSupport } from './checkHermesSupport.js';

const checkPackage = (name, source) =>
  checkHermesSupport([{ path: `node_modules/${name}/index.js`, source }]);

test.each([
  ['structuredClone', 'const copy = structuredClone(value);'],
  ['toSorted', 'rows.toSorted()'],
  ['Intl.Segmenter', 'new Intl.Segmenter()'],
])('names the module that uses %s', (api, source) => {
  expect(() => checkPackage('library', source)).toThrow(
    `node_modules/library/index.js: ${api}`,
  );
});

test('ignores comments', () => {
  expect(() =>
    checkPackage('library', '// like structuredClone\n/**\n * toSorted\n */'),
  ).not.toThrow();
});

test('accepts a reviewed use', () => {
  expect(() => checkPackage('uuid', 'crypto.randomUUID')).not.toThrow();
});

test('rejects another API in a reviewed package', () => {
  expect(() => checkPackage('uuid', 'crypto.subtle')).toThrow('crypto.subtle');
});
