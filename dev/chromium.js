import which from 'which';
import StartupError from './launcher/StartupError.js';

const DEFAULT_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const findChromium = () => {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new StartupError(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is not an executable: ${CHROMIUM_PATH}`
        : 'chromium is not on PATH: install Chromium or Chrome, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

/** Playwright launch options for the local Chromium, confined to 127.0.0.1. */
export const getLaunchOptions = (extraArguments = []) => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    '--disable-gpu',
    ...extraArguments,
  ],
});
