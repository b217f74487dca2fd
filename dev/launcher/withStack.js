import { readPortOffset, TEST_PORT_OFFSET } from '../portOffset.js';
import { waitForStopSignal } from './commandLine.js';
import { getStackStatus, reloadStack } from './control.js';
import { ROOT_DIRECTORY } from './paths.js';
import StartupError from './StartupError.js';

const findMismatch = (status, appMode) => {
  if (status.rootDirectory !== ROOT_DIRECTORY) {
    return `runs from ${status.rootDirectory}`;
  }
  if (status.usesRealModel) {
    return 'uses a real model';
  }
  if (appMode && !status.appMode) {
    return 'serves no app';
  }
  if (appMode === 'production' && status.appMode !== appMode) {
    return 'does not serve a production build';
  }
  return null;
};

const acquireStack = async ({ portOffset, appMode }) => {
  const status = await getStackStatus(portOffset);
  if (!status) {
    // Imported on demand: reusing a stack needs none of the services' code.
    const { startStack } = await import('./stack.js');
    return startStack({ portOffset, appMode });
  }
  const mismatch = findMismatch(status, appMode);
  if (mismatch) {
    throw new StartupError(
      `The stack at port offset ${portOffset} ${mismatch}: stop it, or set another DEV_PORT_OFFSET.`,
    );
  }
  await reloadStack(portOffset);
  return { close: () => {} };
};

/**
 * Runs `task` against the stack at DEV_PORT_OFFSET. If none is running, starts
 * one with throwaway data and stops it afterwards, also on a stop signal.
 */
export const withStack = async ({ appMode = null }, task) => {
  const interruption = waitForStopSignal().then(
    signal => new StartupError(`Stopped by ${signal}.`),
  );
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  const stack = await acquireStack({ portOffset, appMode });
  const abortController = new AbortController();
  try {
    return await Promise.race([
      interruption.then(error => Promise.reject(error)),
      task({ signal: abortController.signal }),
    ]);
  } finally {
    abortController.abort();
    await stack.close();
  }
};
