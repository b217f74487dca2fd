import { CLIENT_TAX_ID_LABELS } from '../../regions/index.js';
import { joinNonEmpty } from '../../text/index.js';
import { trimText } from './formatters.js';

const LEADING_LABEL = /^(?:ABN|EIN|GST|HST|NZBN|QST|Tax|VAT)\b/i;

/** A long email address wraps before its domain instead of in mid-word. */
const splitContact = text => ({ segments: text.split(/(?=@)/) });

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
    contacts: contacts.map(splitContact),
    identifiers,
    detailLines: [...addressLines, ...contacts, ...identifiers],
  };
}

export const buildBusiness = ({ businessSnapshot }) =>
  buildParty(businessSnapshot, businessSnapshot.businessIds ?? []);

/** Follows the business's own id, not the phone's region, so a document prints alike on every phone. */
function getClientTaxIdLabel({ taxId }, { businessIds = [] }) {
  if (LEADING_LABEL.test(trimText(taxId))) {
    return '';
  }
  const businessTaxId = businessIds.find(({ label }) =>
    CLIENT_TAX_ID_LABELS.includes(label),
  );
  return businessTaxId?.label ?? 'Tax ID';
}

export function buildClient({ businessSnapshot, clientSnapshot, type }) {
  if (!clientSnapshot?.name) {
    return null;
  }
  const label = getClientTaxIdLabel(clientSnapshot, businessSnapshot);
  const labeledIds = [{ label, value: clientSnapshot.taxId }];
  return {
    ...buildParty(clientSnapshot, labeledIds),
    label: type === 'invoice' ? 'Bill to' : 'Prepared for',
  };
}
