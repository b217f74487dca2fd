import './disableMetadataProbe.js';
import { generateKeyPairSync } from 'node:crypto';
import { cert, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, HOST, PROJECT_ID } from '../addresses.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

/**
 * Initializes the default Admin SDK app for the emulators at `portOffset`. With
 * a credential of its own, the SDK never looks for one on the metadata server.
 */
export const initializeEmulatorApp = portOffset => {
  const ports = getPorts(portOffset);
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;

  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = initializeApp({
    projectId: PROJECT_ID,
    credential: cert({
      projectId: PROJECT_ID,
      clientEmail: `emulator@${PROJECT_ID}.test`,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  });
  retryClosedTransactions(getFirestore(app));
  return app;
};
