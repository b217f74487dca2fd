import './disableKeepAlive.js';
import { getPorts, getUrls } from '../../dev/addresses.js';
import { createEmulatorClient } from '../../dev/emulatorClient.js';
import { createModelControl } from '../../dev/model/modelControl.js';
import { readPortOffset, TEST_PORT_OFFSET } from '../../dev/portOffset.js';

export const portOffset = readPortOffset(TEST_PORT_OFFSET);
export const ports = getPorts(portOffset);
export const urls = getUrls(portOffset);

export const client = createEmulatorClient(urls);
export const { callFunction, signInUser } = client;
export const model = createModelControl(urls.model);
