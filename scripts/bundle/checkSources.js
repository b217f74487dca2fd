const DEVELOPMENT_PATH = /^(dev|test)\/|^(?!node_modules\/).*\.test\.js$/;

/** Throws if a release bundle has a development module. Each `path` is relative to the checkout. */
export const checkSources = modules => {
  const paths = modules.map(module => module.path);
  // Paths in any other form would match nothing and pass.
  if (!paths.includes('index.js')) {
    throw new Error('The source map does not list index.js.');
  }
  const developmentPaths = paths.filter(path => DEVELOPMENT_PATH.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development code:\n${developmentPaths.join(
        '\n',
      )}`,
    );
  }
};
