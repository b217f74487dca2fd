import { initializeEmulatorApp } from '../../dev/functions/adminApp.js';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { portOffset } from './stack.js';

export const getAdmin = () => {
  const app = getApps()[0] ?? initializeEmulatorApp(portOffset);
  return { firestore: getFirestore(app), auth: getAuth(app) };
};

export const closeAdmin = () => Promise.all(getApps().map(deleteApp));
