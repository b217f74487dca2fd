import { LIMITS } from '../schemas/index.js';
import { decodeImportFile, readClients } from './index.js';

const ANN = {
  name: 'Ann Lee',
  email: 'ann@example.com',
  phone: '0113 496 0001',
  address: '',
  taxId: '',
  notes: '',
};

const readFirstClient = (...lines) => readClients(lines.join('\n')).clients[0];
const listNames = ({ clients }) => clients.map(client => client.name);

test.each([
  ['commas', 'Name,Email,Phone\nAnn Lee,ann@example.com,0113 496 0001'],
  ['semicolons', 'Name;Email;Phone\nAnn Lee;ann@example.com;0113 496 0001'],
  ['tabs', 'Name\tEmail\tPhone\nAnn Lee\tann@example.com\t0113 496 0001'],
  [
    'other headings',
    'TEL.,customer,E-Mail Address\n0113 496 0001,Ann Lee,ann@example.com',
  ],
  [
    'a title row',
    'Customer\n\nName;Email;Phone\nAnn Lee;ann@example.com;0113 496 0001',
  ],
  [
    'empty rows',
    'Name,Email,Phone\n,,\n\nAnn Lee,ann@example.com,0113 496 0001\n\n',
  ],
  [
    'a BOM and CRLF',
    '\ufeff"Name",Email,Phone\r\nAnn Lee,ann@example.com,0113 496 0001\r\n',
  ],
  [
    'trailing delimiters',
    'Name,Email,Phone\nAnn Lee,ann@example.com,0113 496 0001,',
  ],
  [
    'a million trailing empty rows',
    `Name,Email,Phone\r\nAnn Lee,ann@example.com,0113 496 0001${'\r\n,,'.repeat(
      1048574,
    )}`,
  ],
  [
    'a repeated header',
    'Name,Email,Phone\nAnn Lee,ann@example.com,0113 496 0001\nName,Email,Phone',
  ],
  [
    'first and last names',
    'Last Name,First Name,Email,Mobile\nLee,Ann,ann@example.com,0113 496 0001',
  ],
  [
    'name and surname',
    'Name,Surname,Email,Phone\nAnn,Lee,ann@example.com,0113 496 0001',
  ],
])('reads a CSV with %s', (variant, text) => {
  expect(readClients(text)).toMatchObject({ clients: [ANN], skipped: [] });
});

test('builds the address from one group of columns, keeping leading zeros', () => {
  const client = readFirstClient(
    'Name,Shipping Street,Billing City,Billing State,Billing Zip',
    'Ann Lee,9 Dock Road,Boston,MA,02110',
  );
  expect(client.address).toBe('Boston, MA 02110');
});

test('completes a prefixed street with unprefixed columns', () => {
  const client = readFirstClient(
    'Name,Service Address,City,Zip',
    'Ann,9 Dock Road,Boston,02110',
  );
  expect(client.address).toBe('9 Dock Road\nBoston 02110');
});

test('unquotes a cell that follows a space', () => {
  expect(readFirstClient('Name, Address', 'Ann, "9 Dock Road"').address).toBe(
    '9 Dock Road',
  );
});

test('keeps rows and their numbers across parser chunks', () => {
  const names = Array.from({ length: 1200 }, (_, index) =>
    `Client ${index}`.padEnd(99, 'x'),
  );
  const quotedRows = names.map(name => `"${name}","Two\nlines"`);
  const result = readClients(
    ['Name,Notes', ...names, '"Bo', ...quotedRows].join('\n'),
  );
  expect(listNames(result)).toEqual([...names, ...names]);
  expect(result.skipped).toMatchObject([{ row: 1202, label: '"Bo' }]);
});

test('names a row without a person after its company', () => {
  expect(readFirstClient('First Name,Company', ',Acme').name).toBe('Acme');
});

test('keeps further phone numbers in the notes', () => {
  expect(
    readFirstClient('Name,Phone', 'Ann,555-0100 ::: 555-0101'),
  ).toMatchObject({ phone: '555-0100', notes: 'Other phone: 555-0101' });
});

test('ignores a number labeled as a fax', () => {
  const client = readFirstClient(
    'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    'Ann,Work Fax,555-0100,Home,555-0101',
  );
  expect(client.phone).toBe('555-0101');
});

test('moves an invalid email address to the notes, with a warning', () => {
  expect(readClients('Name,Email\nAnn,ann at home')).toMatchObject({
    clients: [{ email: '', notes: 'Other email: ann at home' }],
    warnings: [{ row: 2, reason: expect.stringContaining('ann at home') }],
  });
});

test('warns about a phone number in scientific notation', () => {
  expect(readClients('Name;Phone\nAnn;4,47701E+11')).toMatchObject({
    clients: [{ phone: '' }],
    warnings: [{ reason: expect.stringContaining('4,47701E+11') }],
  });
});

test.each([
  [',bo@example.com', /no name/],
  ['Ray, Bo,bo@example.com', /more columns/],
  ['"Bo Ray,bo@example.com', /quotation mark/],
  ['Total,2', /totals/],
  [`Bo Ray,${'bo@example.com;'.repeat(51)}`, /more than 50 email/],
  ['x,'.repeat(15000), /too long/],
  ['x,'.repeat(150000), /too long/],
  [`${'x'.repeat(LIMITS.nameLength + 1)},`, /name is longer/],
])(
  'skips only the unreadable row (%#), with its number and cause',
  (line, expectedReason) => {
    const result = readClients(`Name,Email\nAnn,\n\n${line}\n"Cy",`);
    expect(listNames(result)).toEqual(['Ann', 'Cy']);
    expect(result.skipped).toMatchObject([
      { row: 4, reason: expect.stringMatching(expectedReason) },
    ]);
  },
);

test.each([
  ['is empty', ' \n', /empty/],
  ['has no header', 'Ann,ann@example.com', /headings such as Name/],
  ['contains NUL', 'N\0a\0m\0e\0', /CSV UTF-8/],
  ['is too large', 'x'.repeat(LIMITS.importFileBytes + 1), /larger than 10 MB/],
  [
    'has too many rows',
    `Name\n${'Ann\n'.repeat(LIMITS.importRowCount + 1)}`,
    /more than 50,000/,
  ],
  [
    'has too many lines',
    `Name${'\n'.repeat(LIMITS.importLineCount)}Ann`,
    /more than 500,000 lines/,
  ],
  [
    'has many quote errors',
    `Name\n${'"Ann" Lee\n'.repeat(30)}`,
    /starting with row 2/,
  ],
])('refuses a file that %s', (problem, text, expectedMessage) => {
  expect(() => readClients(text)).toThrow(expectedMessage);
});

test('refuses bytes that are not UTF-8, and says how to save the file', () => {
  expect(() =>
    decodeImportFile(Buffer.from('Name\nZoë Ray', 'latin1')),
  ).toThrow(/Save As, then “CSV UTF-8”/);
});
