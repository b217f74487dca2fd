import { joinNonEmpty } from '../plainText.js';
import { trimText } from './formatters.js';

function buildParty(snapshot, labeledIds) {
  const address = trimText(snapshot.address);
  const contacts = [snapshot.phone, snapshot.email]
    .map(trimText)
    .filter(Boolean);
  const identifiers = labeledIds
    .filter(({ value }) => trimText(value))
    .map(({ label, value }) => joinNonEmpty([label, value], ' '));
  const addressLines = address.split('\n').filter(Boolean);
  return {
    name: trimText(snapshot.name),
    address,
    contacts,
    identifiers,
    detailLines: [...addressLines, ...contacts, ...identifiers],
  };
}

export const buildBusiness = ({ businessSnapshot }) =>
  buildParty(businessSnapshot, businessSnapshot.businessIds ?? []);

export function buildClient({ clientSnapshot, type }) {
  if (!clientSnapshot?.name) {
    return null;
  }
  const labeledIds = [{ label: 'Tax ID', value: clientSnapshot.taxId }];
  return {
    ...buildParty(clientSnapshot, labeledIds),
    label: type === 'invoice' ? 'Bill to' : 'Prepared for',
  };
}
