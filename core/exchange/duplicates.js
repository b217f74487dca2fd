import { normalizeDigits } from '../money/index.js';
import { getPriceIdentity } from '../pricing/priceBook.js';
import { normalizeForSearch } from '../text/index.js';

const DETAIL_FIELDS = ['email', 'phone', 'address'];
// The last digits are the same with or without a country code or trunk prefix.
const PHONE_SUFFIX_LENGTH = 8;

const normalizeWords = text => normalizeForSearch(text.replace(/[.,]/g, ' '));

const createIdentity = client => {
  const name = normalizeWords(client.name);
  const details = {
    email: client.email.toLowerCase(),
    phone: normalizeDigits(client.phone)
      .replace(/\D/g, '')
      .slice(-PHONE_SUFFIX_LENGTH),
    address: normalizeWords(client.address),
  };
  const fields = DETAIL_FIELDS.filter(field => details[field]);
  const keys = fields.map(field => `${name}\n${field}\n${details[field]}`);
  return { name, fields, keys };
};

/** A set in which two clients are equal if they share a name, and share a detail or have none to compare. */
const createIdentitySet = () => {
  const knownKeys = new Set();
  // Each name has at most 8 distinct field lists, so a look-up takes constant time.
  const fieldListsByName = new Map();
  return {
    add: ({ name, fields, keys }) => {
      keys.forEach(key => knownKeys.add(key));
      const fieldLists = fieldListsByName.get(name) ?? new Map();
      fieldListsByName.set(name, fieldLists.set(fields.join(), fields));
    },
    has: ({ name, fields, keys }) =>
      keys.some(key => knownKeys.has(key)) ||
      [...(fieldListsByName.get(name)?.values() ?? [])].some(knownFields =>
        knownFields.every(field => !fields.includes(field)),
      ),
  };
};

/** Splits `clients` into `added` and `duplicates` ({client, reason}). */
export const findDuplicateClients = (clients, savedClients) => {
  const savedIdentities = createIdentitySet();
  const addedIdentities = createIdentitySet();
  savedClients.map(createIdentity).forEach(savedIdentities.add);
  const savedNamesByEmail = new Map(
    savedClients
      .filter(({ email }) => email)
      .map(({ email, name }) => [email.toLowerCase(), name]),
  );

  const findReason = (client, identity) => {
    if (savedIdentities.has(identity)) {
      return 'Already in your clients.';
    }
    const savedName = savedNamesByEmail.get(client.email.toLowerCase());
    if (savedName) {
      return `Same email as your client ${savedName}.`;
    }
    return addedIdentities.has(identity) ? 'Repeated in this file.' : null;
  };

  const added = [];
  const duplicates = [];
  for (const client of clients) {
    const identity = createIdentity(client);
    const reason = findReason(client, identity);
    if (reason) {
      duplicates.push({ client, reason });
    } else {
      added.push(client);
      addedIdentities.add(identity);
    }
  }
  return { added, duplicates };
};

/** Splits `prices` into `added`, `changed` ({price, savedPrice}) and `duplicates` ({price, reason}). */
export const findDuplicatePrices = (prices, savedPrices) => {
  const savedByIdentity = new Map(
    savedPrices.map(price => [getPriceIdentity(price), price]),
  );
  const seenIdentities = new Set();
  const added = [];
  const changed = [];
  const duplicates = [];
  for (const price of prices) {
    const identity = getPriceIdentity(price);
    const savedPrice = savedByIdentity.get(identity);
    if (seenIdentities.has(identity)) {
      duplicates.push({ price, reason: 'Repeated in this file.' });
    } else if (!savedPrice) {
      added.push(price);
    } else if (savedPrice.unitPrice === price.unitPrice) {
      duplicates.push({ price, reason: 'Already in your price book.' });
    } else {
      changed.push({ price, savedPrice });
    }
    seenIdentities.add(identity);
  }
  return { added, changed, duplicates };
};
