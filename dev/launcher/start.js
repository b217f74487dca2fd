import { parseArgs } from 'node:util';
import { getUrls } from '../addresses.js';
import { DEMO_ACCOUNT } from '../demo/account.js';
import { seedDemoBusiness } from '../demo/seedDemoBusiness.js';
import { DEV_PORT_OFFSET, readPortOffset } from '../portOffset.js';
import { runMain, waitForStopSignal } from './commandLine.js';
import { getSourceModifiedTime } from './emulatorProject.js';
import { readModelSettings } from './modelSettings.js';
import { getDataDirectory } from './paths.js';
import { startStack } from './stack.js';
import StartupError from './StartupError.js';

const WATCH_INTERVAL_MS = 1000;
const MAIN_FLOW_FUNCTIONS = ['sync', 'generateDocument', 'sendDocument'];

// The emulator starts a function's worker on its first request.
const warmFunctions = urls =>
  Promise.all(
    MAIN_FLOW_FUNCTIONS.map(name =>
      fetch(`${urls.functionsBase}/${name}`, { method: 'OPTIONS' }),
    ),
  );

const reloadOnChange = emulators => {
  let lastModifiedTime = getSourceModifiedTime();
  setInterval(() => {
    const modifiedTime = getSourceModifiedTime();
    if (modifiedTime !== lastModifiedTime) {
      lastModifiedTime = modifiedTime;
      emulators.reload().then(
        () => console.log('Reloaded the functions and rules.'),
        error => console.error(error.message),
      );
    }
  }, WATCH_INTERVAL_MS);
};

const reportSeedFailure = error =>
  console.error(`Could not create the demo business: ${error.message}`);

const rejectOnExit = async ({ exited, logPath }) => {
  await exited;
  throw new StartupError(`The Firebase emulators exited (see ${logPath})`);
};

const describeModel = endpoint =>
  endpoint
    ? `${endpoint.model} at ${endpoint.baseUrl}`
    : 'local stand-in (name a real model in .env)';

const printAddresses = ({ urls, hasApp, models, logPath }) => {
  const rows = {
    ...(hasApp && { App: urls.app }),
    Inbox: urls.inbox,
    Auth: urls.auth,
    Functions: urls.functionsBase,
    Firestore: urls.firestore,
    Drafting: describeModel(models.drafting),
    Transcription: describeModel(models.transcription),
    'Demo sign-in': `${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}`,
    'Emulator log': logPath,
  };
  console.log('\nChalkbill is ready. Press Ctrl-C to stop.\n');
  for (const [label, value] of Object.entries(rows)) {
    console.log(`  ${label.padEnd(15)}${value}`);
  }
};

runMain(async () => {
  const { values } = parseArgs({ options: { 'no-app': { type: 'boolean' } } });
  const hasApp = !values['no-app'];
  const portOffset = readPortOffset(DEV_PORT_OFFSET);
  const urls = getUrls(portOffset);
  const models = readModelSettings();
  const stopRequest = waitForStopSignal().then(() =>
    console.log('\nSaving data and stopping…'),
  );

  console.log('Starting Chalkbill…');
  const { emulators, close } = await startStack({
    portOffset,
    appMode: hasApp ? 'source' : null,
    dataDirectory: getDataDirectory(portOffset),
    models,
  });

  try {
    await Promise.all([
      seedDemoBusiness(urls).catch(reportSeedFailure),
      warmFunctions(urls),
    ]);
    printAddresses({ urls, hasApp, models, logPath: emulators.logPath });
    // Tests use the other stacks, and a reload would interrupt them.
    if (portOffset === DEV_PORT_OFFSET) {
      reloadOnChange(emulators);
    }
    await Promise.race([stopRequest, rejectOnExit(emulators)]);
    return 0;
  } finally {
    await close();
  }
});
