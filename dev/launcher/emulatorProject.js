import fs from 'node:fs';
import path from 'node:path';
import { getPorts, HOST } from '../addresses.js';
import { getRuntimeDirectory, resolveFromRoot } from './paths.js';

const RULES_FILE = 'firestore.rules';
const SOURCE_DIRECTORIES = ['functions', 'core', 'dev'];

export const getProjectDirectory = portOffset =>
  path.join(getRuntimeDirectory(portOffset), 'emulators');

const createFirebaseConfig = ports => ({
  firestore: { rules: RULES_FILE },
  functions: { source: 'functions', runtime: 'nodejs24' },
  emulators: {
    ...Object.fromEntries(
      ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map(name => [
        name,
        { host: HOST, port: ports[name] },
      ]),
    ),
    firestore: {
      host: HOST,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
    ui: { enabled: false },
    // The rules tests use a project of their own.
    singleProjectMode: false,
  },
});

/**
 * Writes the Firebase project that one stack's emulators run, so that stacks
 * share no port, log or watched file. Writing it again makes a running
 * emulator reload the functions and the rules.
 */
export const writeEmulatorProject = portOffset => {
  const projectDirectory = getProjectDirectory(portOffset);
  const entryPath = resolveFromRoot('dev/functions/index.js');
  const files = {
    'firebase.json': JSON.stringify(createFirebaseConfig(getPorts(portOffset))),
    [RULES_FILE]: fs.readFileSync(resolveFromRoot(RULES_FILE)),
    'functions/package.json': JSON.stringify({
      private: true,
      main: 'index.js',
      dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
    }),
    'functions/index.js': `module.exports = require(${JSON.stringify(
      entryPath,
    )}).functions;\n`,
  };

  fs.mkdirSync(path.join(projectDirectory, 'functions'), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(projectDirectory, name), content);
  }
};

const listSourceFiles = directory =>
  fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !/^(\.|node_modules$)|\.test\.js$/.test(name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });

/** The newest modification time among the files that the emulators load. */
export const getSourceModifiedTime = () =>
  Math.max(
    ...SOURCE_DIRECTORIES.flatMap(name =>
      listSourceFiles(resolveFromRoot(name)),
    )
      .concat(resolveFromRoot(RULES_FILE))
      .map(file => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0),
  );
