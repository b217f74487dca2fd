import { getMarkerRef, getUserRef } from '../../functions/lib/accounts.js';
import { sync } from '../../functions/sync/index.js';
import { createMemoryFirestore } from './memoryFirestore.js';

const copyAsJson = value => JSON.parse(JSON.stringify(value));

/** The real sync handler over an in-memory database: `{uid, services, handleSync}`. */
export const createMemoryServer = async ({
  now = Date.now,
  uid = 'owner',
} = {}) => {
  const services = { firestore: createMemoryFirestore(), now };
  await getMarkerRef(services.firestore, uid).set({ status: 'active' });

  const handleSync = async request => {
    const data = sync.schema.parse(copyAsJson(request));
    return copyAsJson(await sync.handler({ data, uid, services }));
  };
  return { uid, services, handleSync };
};

export const getServerCollection = ({ services, uid }, collection) =>
  getUserRef(services.firestore, uid).collection(collection);

export const listServerRecords = async (server, collection) => {
  const { docs } = await getServerCollection(server, collection).get();
  return docs.map(snapshot => snapshot.data());
};
