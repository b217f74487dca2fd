import './disableMetadataProbe.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { DEV_PORT_OFFSET, readPortOffset } from '../portOffset.js';
import { initializeEmulatorApp } from './adminApp.js';
import { createDevServices } from './createDevServices.js';

const portOffset = readPortOffset(DEV_PORT_OFFSET);
// Set by the launcher, and absent during function discovery.
const models = JSON.parse(process.env.DEV_MODELS ?? '{}');

initializeEmulatorApp(portOffset);

export const functions = createFunctions(
  createDevServices({ portOffset, models }),
);
