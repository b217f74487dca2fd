import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { checkHermesSupport } from './checkHermesSupport.js';
import { checkSources } from './checkSources.js';
import { runCommand } from './runCommand.js';

// The compiler that Gradle and Xcode run. Its package declares no `bin`.
const HERMESC_PATH = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

// These bundles are checked, never shipped: Gradle and Xcode build their own.
const createPlaceholderSettings = () =>
  Object.fromEntries(
    Object.keys(parseEnv(fs.readFileSync('.env.release.example', 'utf8'))).map(
      name => [name, 'placeholder'],
    ),
  );

const formatFileSize = filePath =>
  `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;

/** Builds, checks and compiles the release bundle of `platform`, and returns a summary. */
export const bundleApp = platform => {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { env: createPlaceholderSettings() },
  );

  const { sources, sourcesContent } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  const modules = sources.map((source, index) => ({
    path: path.relative('.', source).replaceAll(path.sep, '/'),
    source: sourcesContent[index],
  }));
  checkSources(modules);
  checkHermesSupport(modules);

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  return [
    `${modules.length} modules`,
    `${formatFileSize(bundlePath)} of JavaScript`,
    `${formatFileSize(bytecodePath)} of Hermes bytecode`,
  ].join(', ');
};
