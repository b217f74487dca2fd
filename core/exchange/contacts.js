/*
 * A contact is what the CSV and vCard readers have in common:
 *   {name, personName, company, emails, phones, address, taxId, notes}
 */
import { LIMITS } from '../schemas/limits.js';
import { emailSchema } from '../schemas/values.js';
import { joinNonEmpty } from '../text/index.js';
import { assertMaxLength, createExcerpt, createRowError } from './rows.js';

// A spreadsheet saves a long number as "4.47701E+11", which loses its last digits.
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;
const MAX_DETAIL_COUNT = 50;
const NON_VOICE_LABEL = /fax|pager/i;
const PREFERRED_LABELS = [/pref|main/i, /cell|mobile/i];

export const formatAddress = ({
  street,
  street2,
  poBox,
  city,
  region,
  postalCode,
  country,
}) => {
  const locality = joinNonEmpty(
    [joinNonEmpty([city, region], ', '), postalCode],
    ' ',
  );
  return joinNonEmpty([street, street2, poBox, locality, country], '\n');
};

/** Returns the values of `entries` ({label, value}), preferred first, without fax and pager numbers. */
export const listPreferredValues = entries => {
  const preferredEntries = PREFERRED_LABELS.flatMap(pattern =>
    entries.filter(({ label }) => pattern.test(label)),
  );
  return [...new Set([...preferredEntries, ...entries])]
    .filter(({ label, value }) => value && !NON_VOICE_LABEL.test(label))
    .map(({ value }) => value);
};

/** Reduces "Ann <ann@example.com>" and "mailto:ann@example.com" to the address. */
const extractEmailAddress = text =>
  (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').trim();

const formatNote = (label, values) =>
  values.length > 0 ? `${label}: ${[...new Set(values)].join(', ')}` : '';

/** Details that have no client field go in the notes, so that an import loses none. */
const buildNotes = (contact, { email, emails, phone }) => {
  const isMissingFromName = text => !contact.name.includes(text);
  return joinNonEmpty(
    [
      contact.notes,
      formatNote('Contact', [contact.personName].filter(isMissingFromName)),
      formatNote('Company', [contact.company].filter(isMissingFromName)),
      formatNote(
        'Other email',
        emails.filter(text => text !== email),
      ),
      formatNote(
        'Other phone',
        contact.phones.filter(text => text !== phone),
      ),
    ],
    '\n',
  );
};

const describeDroppedFields = ({ emails, phones }, { email, phone }) =>
  joinNonEmpty(
    [
      !email &&
        emails.length > 0 &&
        `“${createExcerpt(
          emails[0],
        )}” isn't an email address, so it goes in the notes.`,
      !phone &&
        phones.length > 0 &&
        `A spreadsheet shortened the phone number to “${createExcerpt(
          phones[0],
        )}”, so it goes in the notes.`,
    ],
    ' ',
  );

/** Returns the client's fields and a `warning` ('' if none). Throws a row error. */
export const convertContact = contact => {
  const name = contact.name.replace(/\s+/g, ' ').trim();
  if (!/[\p{L}\d]/u.test(name)) {
    throw createRowError('It has no name.');
  }
  if (contact.emails.length + contact.phones.length > MAX_DETAIL_COUNT) {
    throw createRowError(
      `It has more than ${MAX_DETAIL_COUNT} email addresses and phone numbers.`,
    );
  }
  const { address, taxId } = contact;
  const emails = contact.emails.map(extractEmailAddress);
  const email = emails.find(text => emailSchema.safeParse(text).success) ?? '';
  const phone =
    contact.phones.find(text => !SCIENTIFIC_NOTATION.test(text)) ?? '';
  const notes = buildNotes(contact, { email, emails, phone });

  assertMaxLength(name, LIMITS.nameLength, 'name');
  assertMaxLength(phone, LIMITS.shortTextLength, 'phone number');
  assertMaxLength(address, LIMITS.addressLength, 'address');
  assertMaxLength(taxId, LIMITS.shortTextLength, 'tax number');
  assertMaxLength(notes, LIMITS.notesLength, 'note');

  const client = { name, email, phone, address, taxId, notes };
  return { client, warning: describeDroppedFields(contact, client) };
};
