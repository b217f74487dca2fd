import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { PROJECT_ID } from '../addresses.js';
import { prepareEmulatorEnvironment } from './emulatorEnvironment.js';
import {
  getProjectDirectory,
  getSourceModifiedTime,
  writeEmulatorProject,
} from './emulatorProject.js';
import StartupError from './StartupError.js';

const READY_LINE = /All emulators ready/;
const FUNCTIONS_LOADED_LINE = /Loaded functions definitions/;
const FAILURE_LINE = /Failed to load function definition|^Error:/;
const PROBLEM_LINE = /"severity":"(WARNING|ERROR)"|^⬢ +functions/;

const getCliArguments = dataDirectory => [
  'emulators:start',
  '--only=auth,firestore,functions',
  `--project=${PROJECT_ID}`,
  ...(dataDirectory ? [`--export-on-exit=${dataDirectory}`] : []),
  ...(dataDirectory && fs.existsSync(dataDirectory)
    ? [`--import=${dataDirectory}`]
    : []),
];

/**
 * Spawns the Auth, Firestore and Functions emulators.
 * @param dataDirectory imported at start and exported at stop; null keeps no data
 * @param models `{drafting, transcription}` endpoints for the dev functions entry
 */
export const spawnEmulators = ({ portOffset, dataDirectory, models }) => {
  const projectDirectory = getProjectDirectory(portOffset);
  const logPath = path.join(projectDirectory, 'emulators.log');
  // Workers listen on Unix sockets here, and a socket's path must be short.
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cb-'));
  let loadedSourceTime = getSourceModifiedTime();
  writeEmulatorProject(portOffset);

  const logFile = fs.openSync(logPath, 'w');
  const cli = spawn('firebase', getCliArguments(dataDirectory), {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...prepareEmulatorEnvironment(temporaryDirectory),
      DEV_PORT_OFFSET: portOffset,
      DEV_MODELS: JSON.stringify(models),
    },
    // Its own process group keeps the terminal's Ctrl-C from reaching the CLI.
    // A second SIGINT would skip its clean-up and leave Java running.
    detached: true,
    stdio: ['ignore', 'pipe', logFile],
  });
  const interruptCli = () => cli.kill('SIGINT');
  // Covers a crash of this process, which skips close().
  process.on('exit', interruptCli);
  const exited = once(cli, 'exit');
  const output = readline.createInterface({ input: cli.stdout });
  output.on('line', rawLine => {
    const line = stripVTControlCharacters(rawLine);
    fs.writeSync(logFile, `${line}\n`);
    if (PROBLEM_LINE.test(line) && !FAILURE_LINE.test(line)) {
      console.error(line);
    }
  });
  output.on('close', () => fs.closeSync(logFile));

  const waitForLine = async expectedLine => {
    for await (const [rawLine] of on(output, 'line', { close: ['close'] })) {
      const line = stripVTControlCharacters(rawLine);
      if (expectedLine.test(line)) {
        return;
      }
      if (FAILURE_LINE.test(line)) {
        throw new StartupError(`${line} (see ${logPath})`);
      }
    }
    throw new StartupError(`The Firebase emulators exited (see ${logPath})`);
  };

  const reloadIfChanged = async () => {
    const sourceTime = getSourceModifiedTime();
    if (sourceTime !== loadedSourceTime) {
      writeEmulatorProject(portOffset);
      await waitForLine(FUNCTIONS_LOADED_LINE);
      loadedSourceTime = sourceTime;
    }
  };

  const ready = waitForLine(READY_LINE);
  let lastLoad = ready;

  return {
    logPath,
    ready,
    exited,
    /** Resolves once the emulators run the functions and rules now on disk. */
    reload: () => {
      lastLoad = lastLoad.then(reloadIfChanged, reloadIfChanged);
      return lastLoad;
    },
    close: async () => {
      process.off('exit', interruptCli);
      interruptCli();
      await exited;
      fs.rmSync(temporaryDirectory, { recursive: true, force: true });
    },
  };
};
