import { joinNonEmpty } from '../plainText.js';
import { trimText } from './formatters.js';

const buildParty = (snapshot, identifiers) => ({
  name: trimText(snapshot.name),
  address: trimText(snapshot.address),
  contacts: [snapshot.phone, snapshot.email].map(trimText).filter(Boolean),
  identifiers: identifiers
    .filter(({ value }) => trimText(value))
    .map(({ label, value }) => joinNonEmpty([label, value], ' ')),
});

export function buildBusiness({ businessSnapshot }) {
  const party = buildParty(
    businessSnapshot,
    businessSnapshot.businessIds ?? [],
  );
  const detailLines = [
    ...party.address.split('\n'),
    ...party.contacts,
    ...party.identifiers,
  ].filter(Boolean);
  return { ...party, detailLines };
}

export function buildClient({ clientSnapshot, type }) {
  if (!clientSnapshot?.name) {
    return null;
  }
  const identifiers = [{ label: 'Tax ID', value: clientSnapshot.taxId }];
  return {
    ...buildParty(clientSnapshot, identifiers),
    label: type === 'invoice' ? 'Bill to' : 'Prepared for',
  };
}
