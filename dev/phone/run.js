// Usage: npm run android|ios [-- React Native CLI options]
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import which from 'which';
import { getPorts } from '../addresses.js';
import { runMain } from '../launcher/commandLine.js';
import { getStackStatus } from '../launcher/control.js';
import { readModelSettings } from '../launcher/modelSettings.js';
import { resolveFromRoot } from '../launcher/paths.js';
import StartupError from '../launcher/StartupError.js';
import { DEV_PORT_OFFSET, readPortOffset } from '../portOffset.js';

// React Native's own variable for choosing the entry. The native projects read it.
const ENTRY_FILE = 'dev/phone/index.js';

const runInteractive = (command, args) => {
  const { status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ENTRY_FILE },
  });
  if (status !== 0) {
    throw new StartupError(
      `${command} ${args.join(' ')} exited with status ${status}.`,
    );
  }
};

const runAndroid = (cliArgs, ports) => {
  runInteractive('react-native', ['run-android', ...cliArgs]);
  // Makes 127.0.0.1 on the device reach this computer. The CLI may first have to boot the device.
  for (const port of [ports.auth, ports.functions]) {
    runInteractive('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
};

// The Xcode project's ENTRY_FILE setting takes precedence over the environment.
const runIos = cliArgs =>
  runInteractive('react-native', [
    'run-ios',
    '--extra-params',
    `ENTRY_FILE=${ENTRY_FILE}`,
    ...cliArgs,
  ]);

const PLATFORMS = {
  android: { command: 'adb', sdkName: 'the Android SDK', runApp: runAndroid },
  ios: { command: 'xcodebuild', sdkName: 'Xcode', runApp: runIos },
};

runMain(async () => {
  const [platform, ...cliArgs] = process.argv.slice(2);
  const { command, sdkName, runApp } = PLATFORMS[platform];
  if (!which.sync(command, { nothrow: true })) {
    throw new StartupError(
      `${command} is not on PATH: install ${sdkName}, or use the browser build with \`npm run dev\`.`,
    );
  }

  const portOffset = readPortOffset(DEV_PORT_OFFSET);
  if (!(await getStackStatus(portOffset))) {
    throw new StartupError(
      'The dev services are not running: start `npm run dev` in another terminal.',
    );
  }

  const modelName = readModelSettings().drafting?.model ?? null;
  fs.writeFileSync(
    resolveFromRoot('dev/phone/stack.json'),
    JSON.stringify({ portOffset, modelName }),
  );
  runApp(cliArgs, getPorts(portOffset));
  return 0;
});
