import fs from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { HOST, PROJECT_ID } from '../../dev/addresses.js';
import { ports } from './stack.js';

/** Loads firestore.rules into a project that no other test process uses. */
export const createRulesEnvironment = () =>
  initializeTestEnvironment({
    projectId: `${PROJECT_ID}-rules-${process.pid}`,
    firestore: {
      host: HOST,
      port: ports.firestore,
      rules: fs.readFileSync('firestore.rules', 'utf8'),
    },
  });
