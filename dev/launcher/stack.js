import fs from 'node:fs';
import path from 'node:path';
import { getPorts, getUrls } from '../addresses.js';
import { findChromium } from '../chromium.js';
import { startJsonServer } from '../http/jsonServer.js';
import { startModelServer } from '../model/modelServer.js';
import { startPrinterServer } from '../printer/printerServer.js';
import { startAppServer } from './appServer.js';
import { spawnEmulators } from './emulators.js';
import { startInbox } from './inbox.js';
import { ROOT_DIRECTORY } from './paths.js';
import { checkCommands, checkPortsAreFree } from './prerequisites.js';

const STAND_IN_MODELS = { drafting: null, transcription: null };

/**
 * Starts every dev service. If one fails, stops the others and rejects.
 * @param appMode see startAppServer; null starts no app
 * @param dataDirectory where accounts, records and mail persist; null discards them
 */
export const startStack = async ({
  portOffset,
  appMode = null,
  dataDirectory = null,
  models = STAND_IN_MODELS,
}) => {
  const ports = getPorts(portOffset);
  const modelName = models.drafting?.model ?? null;
  const getDataPath = name => dataDirectory && path.join(dataDirectory, name);

  checkCommands();
  findChromium();
  await checkPortsAreFree(ports);
  if (dataDirectory) {
    fs.mkdirSync(dataDirectory, { recursive: true });
  }

  const emulators = spawnEmulators({
    portOffset,
    dataDirectory: getDataPath('emulators'),
    models,
  });
  const startup = Promise.allSettled([
    emulators.ready,
    startInbox({ portOffset, dataDirectory: getDataPath('mail') }),
    startModelServer({ port: ports.model }),
    startPrinterServer({
      port: ports.printer,
      allowedOrigin: getUrls(portOffset).app,
    }),
    appMode && startAppServer({ portOffset, appMode, modelName }),
    startJsonServer({
      port: ports.control,
      routes: {
        '/reload': emulators.reload,
        '/status': async () => {
          await startup;
          return {
            rootDirectory: ROOT_DIRECTORY,
            appMode,
            usesRealModel: Object.values(models).some(Boolean),
          };
        },
      },
    }),
  ]);
  const results = await startup;

  const services = [emulators, ...results.map(({ value }) => value)];
  const close = () =>
    Promise.allSettled(services.map(service => service?.close()));

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await close();
    throw failure.reason;
  }
  return { emulators, close };
};
