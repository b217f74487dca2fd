// Usage: node dev/launcher/runWithServices.js [--app] <command> [arguments...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runMain } from './commandLine.js';
import { withStack } from './withStack.js';

const needsApp = process.argv[2] === '--app';
const [command, ...commandArguments] = process.argv.slice(needsApp ? 3 : 2);

const runCommand = async ({ signal }) => {
  const child = spawn(command, commandArguments, {
    signal,
    killSignal: 'SIGINT',
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
};

runMain(() =>
  withStack({ appMode: needsApp ? 'development' : null }, runCommand),
);
