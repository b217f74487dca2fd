import {
  addDays,
  assignNumber,
  convertEstimate,
  createClient,
  createDocument,
  createLine,
  createPrice,
  createProfile,
  getToday,
  markAccepted,
  markDeclined,
  markReceived,
  markReminded,
  markSent,
  recordPayment,
} from '@chalkbill/core';

const DEVICE_ID = 'seed';
const DAY_MS = 24 * 60 * 60 * 1000;

const TRANSITIONS = {
  send: (document, _, context) =>
    markSent(document, { channel: 'email' }, context),
  remind: (document, _, context) =>
    markReminded(document, { channel: 'email' }, context),
  accept: (document, _, context) => markAccepted(document, context),
  decline: (document, _, context) => markDeclined(document, context),
  receive: (document, _, context) => markReceived(document, context),
  pay: (document, { amount, method = 'transfer', note = '' }, context) =>
    recordPayment(
      document,
      { amount, method, note, date: context.today },
      context,
    ),
};

const getTimeContext = (now, daysAgo) => ({
  deviceId: DEVICE_ID,
  now: now - daysAgo * DAY_MS,
  today: addDays(getToday(now), -daysAgo),
});

// Every record that the app saves has one; sync needs it to detect a concurrent edit.
const addVersionVector = record => ({
  versionVector: { [DEVICE_ID]: record.updatedAt },
  ...record,
});

const findClient = (clients, name) => {
  const client = clients.find(candidate => candidate.name === name);
  if (!client) {
    throw new Error(`clientName "${name}" is not among the seeded clients`);
  }
  return client;
};

/** Returns the document, its invoice if a step converts it, and the advanced profile. */
const buildDocuments = (
  { clientName, daysAgo = 0, lines = [], steps = [], ...fields },
  { profile: initialProfile, clients, now },
) => {
  const client = clientName
    ? findClient(clients, clientName)
    : clients[0] ?? null;
  const draft = createDocument(
    { ...fields, lines: lines.map(createLine) },
    { ...getTimeContext(now, daysAgo), profile: initialProfile, client },
  );
  let { document, profile } = assignNumber(draft, initialProfile);
  let sourceEstimate = null;

  for (const step of steps) {
    const context = {
      ...getTimeContext(now, step.daysAgo ?? daysAgo),
      profile,
      client,
      sourceEstimate,
    };
    if (step.action === 'convert') {
      const conversion = convertEstimate(document, context);
      sourceEstimate = conversion.estimate;
      document = conversion.invoice;
      profile = conversion.profile;
    } else {
      document = TRANSITIONS[step.action](document, step, context);
    }
  }
  return { profile, documents: [sourceEstimate, document].filter(Boolean) };
};

/**
 * Builds an account's records, by collection, with the rules in core/.
 *
 * `business` is `{profile, clients, prices, documents}`, each given as the fields
 * that differ from the defaults. A document may also have `clientName` (default:
 * the first client), `daysAgo`, and `steps`: `{action, daysAgo}`, where action is
 * a key of TRANSITIONS or 'convert'. Steps after 'convert' apply to the invoice.
 */
export const buildRecords = (business, { userId, now }) => {
  const context = { userId, now, deviceId: DEVICE_ID, region: 'US' };
  const clients = (business.clients ?? []).map(fields =>
    createClient(fields, context),
  );
  const prices = (business.prices ?? []).map(fields => ({
    ...createPrice({ currency: business.profile.currency, ...fields }, now),
    ...fields,
    userId,
    createdAt: now,
    updatedAt: now,
    deviceId: DEVICE_ID,
  }));

  let profile = createProfile(business.profile, context);
  const documents = [];
  for (const description of business.documents ?? []) {
    const result = buildDocuments(description, { profile, clients, now });
    profile = result.profile;
    documents.push(...result.documents);
  }
  return {
    profile: [profile],
    clients: clients.map(addVersionVector),
    prices: prices.map(addVersionVector),
    documents: documents.map(addVersionVector),
  };
};
