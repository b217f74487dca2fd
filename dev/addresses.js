export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-chalkbill';
const REGION = 'us-central1';

// The emulators accept any API key.
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

// Neighboring ports end in different digits, so stacks whose offsets differ by
// a multiple of 10 (up to 3,920) never share a port.
const BASE_PORTS = {
  smtp: 1025,
  inbox: 1080,
  functions: 5001,
  model: 5002,
  printer: 5004,
  control: 5005,
  hub: 5006,
  eventarc: 5007,
  tasks: 5008,
  firestoreWebsocket: 5009,
  app: 5173,
  firestore: 8080,
  auth: 9099,
  logging: 9103,
};

export const getPorts = portOffset =>
  Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );

export const getUrls = portOffset => {
  const origins = Object.fromEntries(
    Object.entries(getPorts(portOffset)).map(([name, port]) => [
      name,
      `http://${HOST}:${port}`,
    ]),
  );
  return {
    ...origins,
    functionsBase: `${origins.functions}/${PROJECT_ID}/${REGION}`,
  };
};
