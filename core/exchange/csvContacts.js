import { joinNonEmpty } from '../text/index.js';
import {
  ADDRESS_PARTS,
  ADDRESS_PREFIXES,
  CLIENT_HEADINGS,
  getAddressField,
} from './clientHeadings.js';
import { formatAddress, listPreferredValues } from './contacts.js';
import { getFirstCell, listCells, readTable } from './readTable.js';

// The lookahead keeps "4,47701E+11" in one piece.
const VALUE_SEPARATOR = /:::|[;\n]|,(?!\d+E\+)/;

const LAYOUT = {
  headingsByField: CLIENT_HEADINGS,
  hasRequiredColumns: ({ displayName, firstName, lastName, company }) =>
    [displayName, firstName, lastName, company].flat().length > 0,
  missingHeaderMessage:
    "Couldn't find a column of names. Put headings such as Name, Email, Phone and Address in the first row, and save the file as “CSV UTF-8”.",
};

const splitValues = cell =>
  cell
    .split(VALUE_SEPARATOR)
    .map(value => value.trim())
    .filter(Boolean);

/** Beside only a "Surname" or only a "First name" column, "Name" holds the other part. */
const resolveNameColumns = ({ columns, headings }) => {
  const { displayName, firstName, lastName } = columns;
  const isPartialName =
    displayName.length === 1 &&
    firstName.length + lastName.length === 1 &&
    /^(?:name|nom|nombre)$/i.test(headings[displayName[0]]) &&
    !/contact/i.test(headings[firstName[0] ?? lastName[0]]);
  if (!isPartialName) {
    return columns;
  }
  const missingField = firstName.length === 0 ? 'firstName' : 'lastName';
  return { ...columns, displayName: [], [missingField]: displayName };
};

const readPersonName = (row, columns) => {
  const firstName = getFirstCell(row, columns.firstName);
  const lastName = getFirstCell(row, columns.lastName);
  // Either column may already hold the full name.
  if (firstName.endsWith(` ${lastName}`)) {
    return firstName;
  }
  if (lastName.startsWith(`${firstName} `)) {
    return lastName;
  }
  return joinNonEmpty(
    [firstName, getFirstCell(row, columns.middleName), lastName],
    ' ',
  );
};

const readNames = (row, columns) => {
  const personName = readPersonName(row, columns);
  const company = getFirstCell(row, columns.company);
  // Billing products lead with the company, address books with the person.
  const isCompanyFirst = columns.company[0] < columns.firstName[0];
  const name =
    getFirstCell(row, columns.displayName) ||
    (isCompanyFirst ? company || personName : personName || company);
  return { name, personName, company };
};

const readPhones = (row, columns) => {
  const labeledPhones = columns.labeledPhones.map(index => ({
    label: row.cells[index - 1] ?? '',
    value: row.cells[index],
  }));
  return [
    ...listCells(row, columns.phones),
    ...listPreferredValues(labeledPhones),
  ].flatMap(splitValues);
};

/** Returns [part, column indexes] pairs for each address that the header has. */
const listAddressColumns = columns => {
  const getIndexes = (prefix, part) => columns[getAddressField(prefix, part)];
  const hasStreet = prefix => getIndexes(prefix, 'street').length > 0;
  // In "Billing Address, City, Zip", the unprefixed columns complete the first address.
  const mainPrefix = hasStreet('')
    ? ''
    : ADDRESS_PREFIXES.find(hasStreet) ?? '';
  const listPartColumns = prefix =>
    ADDRESS_PARTS.map(part => [
      part,
      [
        ...getIndexes(prefix, part),
        ...(prefix === mainPrefix ? getIndexes('', part) : []),
      ],
    ]);
  return ADDRESS_PREFIXES.filter(prefix => prefix !== '' || mainPrefix === '')
    .map(listPartColumns)
    .filter(parts => parts.some(([, indexes]) => indexes.length > 0));
};

const readAddress = (row, addressColumns) =>
  addressColumns
    .map(parts =>
      parts.map(([part, indexes]) => [part, getFirstCell(row, indexes)]),
    )
    .map(parts => formatAddress(Object.fromEntries(parts)))
    .find(Boolean) ?? '';

export const createCsvContactReader = text => {
  const table = readTable(text, LAYOUT);
  const columns = resolveNameColumns(table);
  const addressColumns = listAddressColumns(columns);
  return {
    rows: table.rows,
    readContact: row => ({
      ...readNames(row, columns),
      emails: listCells(row, columns.emails).flatMap(splitValues),
      phones: readPhones(row, columns),
      address:
        getFirstCell(row, columns.formattedAddress) ||
        readAddress(row, addressColumns),
      taxId: getFirstCell(row, columns.taxId),
      notes: listCells(row, columns.notes).join('\n'),
    }),
  };
};
