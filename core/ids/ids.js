import { v4 as createRandomUuid, v5 as createNameBasedUuid } from 'uuid';

// Part of the data format: changing it changes every derived id.
const ROOT_NAMESPACE = '6f1c0b0e-52d7-4c0b-9a53-3e8f6d2a71c4';

export const createId = () => createRandomUuid();

/** Returns the same UUID on every device for the same `namespace` and `name`. */
export const deriveId = (namespace, name) =>
  createNameBasedUuid(JSON.stringify([namespace, name]), ROOT_NAMESPACE);
