import { checkLockedVersions } from './checkLockedVersions.js';

const createLockfile = (path, version) => ({
  packages: { [path]: { version } },
});

const ROOT_LOCKFILE = createLockfile(
  'functions/node_modules/@firebase/util',
  '1.15.3',
);

test('accepts the same version at another install path', () => {
  const staged = createLockfile('node_modules/@firebase/util', '1.15.3');

  expect(() => checkLockedVersions(staged, ROOT_LOCKFILE)).not.toThrow();
});

test('names a version that the root lockfile lacks', () => {
  const staged = createLockfile('node_modules/@firebase/util', '1.15.4');

  expect(() => checkLockedVersions(staged, ROOT_LOCKFILE)).toThrow(
    '@firebase/util@1.15.4',
  );
});
