const INSTALL_DIRECTORY = 'node_modules/';

/** Returns name@version for each registry package in `lockfile`. */
const listVersions = lockfile =>
  Object.entries(lockfile.packages)
    .filter(([path, { link }]) => path.includes(INSTALL_DIRECTORY) && !link)
    .map(
      ([path, { version }]) =>
        `${path.split(INSTALL_DIRECTORY).at(-1)}@${version}`,
    );

/** Throws if `stagedLockfile` has a package version that `rootLockfile` lacks. */
export const checkLockedVersions = (stagedLockfile, rootLockfile) => {
  const rootVersions = new Set(listVersions(rootLockfile));
  const unexpectedVersions = listVersions(stagedLockfile).filter(
    version => !rootVersions.has(version),
  );
  if (unexpectedVersions.length > 0) {
    throw new Error(
      [
        'The staged lockfile has versions that the root package-lock.json lacks. Run `npm update` for these packages and test again.',
        ...unexpectedVersions,
      ].join('\n'),
    );
  }
};
