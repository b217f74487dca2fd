import { checkSources } from './checkSources.js';

const checkPaths = (...paths) => checkSources(paths.map(path => ({ path })));

test.each([
  'dev/addresses.js',
  'test/support/memoryStorage.js',
  'src/device/files.test.js',
])('rejects a bundle that contains %s', path => {
  expect(() => checkPaths('index.js', path)).toThrow(path);
});

test.each(['src/device/files.js', 'node_modules/library/dev/index.js'])(
  'accepts a bundle that contains %s',
  path => {
    expect(() => checkPaths('index.js', path)).not.toThrow();
  },
);

test('rejects paths that are not relative to the checkout', () => {
  expect(() =>
    checkPaths('../app/index.js', '../app/dev/addresses.js'),
  ).toThrow('does not list index.js');
});
