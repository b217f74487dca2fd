import StartupError from './StartupError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Resolves with the first stop signal. The handlers stay installed, because one
 * Ctrl-C arrives twice (from the terminal and from npm) and must not cut the
 * clean-up short.
 */
export const waitForStopSignal = () =>
  new Promise(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve));
  });

/** Runs a command's main function and exits with the code that it returns. */
export const runMain = async main => {
  try {
    process.exit(await main());
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
};
