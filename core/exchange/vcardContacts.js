import ICAL from 'ical.js';
import { joinNonEmpty } from '../text/index.js';
import { formatAddress, listPreferredValues } from './contacts.js';
import { assertImportRowCount } from './importFile.js';
import { LENGTH_ERROR, MAX_ROW_LENGTH } from './rows.js';
import { listContentLines, upgradeLine } from './vcardLines.js';

const CARD_START = /^BEGIN:VCARD[ \t]*$/im;
const CARD_END = /^END:VCARD/im;

export const isVcard = text =>
  CARD_START.test(text.trimStart().split('\n', 1)[0]);

// ical.js splits a component at unescaped commas, and leaves these escapes in text values.
const toText = (value = '') =>
  [value]
    .flat()
    .map(part => part.trim())
    .filter(Boolean)
    .join(', ')
    .replace(/\\([;:"])/g, '$1');

const toComponents = value => [value].flat().map(toText);

const toPersonName = value => {
  const [lastName, firstName, middleName] = toComponents(value);
  return joinNonEmpty([firstName, middleName, lastName], ' ');
};

const toAddress = value => {
  const [poBox, street2, street, city, region, postalCode, country] =
    toComponents(value);
  return formatAddress({
    street,
    street2,
    poBox,
    city,
    region,
    postalCode,
    country,
  });
};

const toCompany = value => toComponents(value)[0];

const toPhone = value => toText(value).replace(/^tel:/i, '');

const parseContact = contentLines => {
  const properties = contentLines.map(line =>
    ICAL.parse.property(upgradeLine(line), ICAL.design.vcard),
  );
  const listValues = (propertyName, convertValue) =>
    listPreferredValues(
      properties
        .filter(([name]) => name === propertyName)
        .map(([, { type, pref }, , value]) => ({
          label: joinNonEmpty([toText(type), pref === '1' && 'pref'], ' '),
          value: convertValue(value),
        })),
    );
  const [company = ''] = listValues('org', toCompany);
  return {
    name:
      listValues('fn', toText)[0] ??
      listValues('n', toPersonName)[0] ??
      company,
    personName: '',
    company,
    emails: listValues('email', toText),
    phones: listValues('tel', toPhone),
    address: listValues('adr', toAddress)[0] ?? '',
    taxId: '',
    notes: [...new Set(listValues('note', toText))].join('\n'),
  };
};

const parseCard = cardText => {
  const rawName = /^FN:(.*)/im.exec(cardText)?.[1] ?? '';
  if (!CARD_END.test(cardText)) {
    return { label: rawName, error: 'It is cut short. Export it again.' };
  }
  const contentLines = listContentLines(cardText);
  if (contentLines.join('').length > MAX_ROW_LENGTH) {
    return { label: rawName, error: LENGTH_ERROR };
  }
  try {
    const contact = parseContact(contentLines);
    const { name, emails, phones } = contact;
    return { label: name || emails[0] || phones[0] || '', contact };
  } catch {
    return { label: rawName, error: "It is damaged and can't be read." };
  }
};

export const createVcardContactReader = text => {
  const cardTexts = text.trimStart().split(CARD_START).slice(1);
  assertImportRowCount(cardTexts.length);
  return {
    rows: cardTexts.map((cardText, index) => ({
      number: index + 1,
      ...parseCard(cardText),
    })),
    readContact: row => row.contact,
  };
};
