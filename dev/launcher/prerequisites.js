import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { HOST } from '../addresses.js';
import StartupError from './StartupError.js';

const INSTALL_HINTS = {
  firebase: 'install the Firebase CLI (npm install -g firebase-tools@14)',
  java: 'install Java 17 or later for the Firestore emulator',
};

export const checkCommands = () => {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new StartupError(`${command} is not on PATH: ${hint}.`);
    }
  }
};

/** @param ports port numbers by service name */
export const checkPortsAreFree = async ports => {
  for (const [name, port] of Object.entries(ports)) {
    const server = net.createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new StartupError(
        `Port ${port} (${name}) is not available (${error.code}): stop the program that uses it, or set DEV_PORT_OFFSET to another multiple of 10.`,
      );
    }
    await once(server.close(), 'close');
  }
};
