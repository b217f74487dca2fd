import { getUrls } from '../addresses.js';
import { postJson } from '../http/postJson.js';
import StartupError from './StartupError.js';

/** The status of the stack at `portOffset` once it is ready, or null if none answers. */
export const getStackStatus = portOffset =>
  postJson(`${getUrls(portOffset).control}/status`).catch(() => null);

/** Makes a running stack load the functions and rules now on disk. */
export const reloadStack = portOffset =>
  postJson(`${getUrls(portOffset).control}/reload`).catch(error => {
    throw new StartupError(
      `Could not reload the stack at port offset ${portOffset}: ${error.message}`,
    );
  });
