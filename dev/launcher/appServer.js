import { fork } from 'node:child_process';
import { once } from 'node:events';
import StartupError from './StartupError.js';

/**
 * Runs Vite in a child process, because it exits the process on SIGTERM.
 * @param options `{portOffset, modelName, appMode}`. An appMode of 'source' serves
 *   the files on disk; 'development' and 'production' serve a build, which loads
 *   faster and ignores later edits.
 */
export const startAppServer = async options => {
  const child = fork(new URL('viteProcess.js', import.meta.url), [
    JSON.stringify(options),
  ]);
  const exited = once(child, 'exit');

  const isReady = await Promise.race([
    once(child, 'message').then(() => true),
    exited.then(() => false),
  ]);
  if (!isReady) {
    throw new StartupError('Vite exited before the app was ready.');
  }
  return {
    close: async () => {
      child.kill();
      await exited;
    },
  };
};
