import { readClients } from './index.js';

const createCard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

const readCard = (...args) => readClients(createCard(...args)).clients[0];

test('reads the fields of a vCard 3.0', () => {
  const client = readCard(
    '3.0',
    'FN:Lee\\, Ann',
    'item1.EMAIL;type=INTERNET:ann@exam',
    ' ple.com',
    'TEL;type=CELL:555-0100',
    'ADR;TYPE=HOME:;;4 Mill Lane, Rear;Boston;MA;02110;',
    'NOTE:Side gate\\; dog\\nRing first',
  );
  expect(client).toEqual({
    name: 'Lee, Ann',
    email: 'ann@example.com',
    phone: '555-0100',
    address: '4 Mill Lane, Rear\nBoston, MA 02110',
    taxId: '',
    notes: 'Side gate; dog\nRing first',
  });
});

test.each([
  ['UTF-8', 'Zo=C3=\r\n=AB Ray'],
  ['Windows-1252', 'Zo=EB Ray'],
])('decodes a quoted-printable name in %s', (charset, value) => {
  const client = readCard(
    '2.1',
    `FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:${value}`,
  );
  expect(client.name).toBe('Zoë Ray');
});

test('prefers the mobile number of a vCard 2.1', () => {
  const client = readCard(
    '2.1',
    'FN:Ann',
    'TEL;WORK;FAX:555-0100',
    'TEL;HOME:555-0101',
    'TEL;CELL:555-0102',
  );
  expect(client.phone).toBe('555-0102');
});

test('reads a vCard 4.0 telephone URI', () => {
  expect(
    readCard('4.0', 'FN:Ann', 'TEL;VALUE=uri;TYPE="voice,home":tel:+1-555-0100')
      .phone,
  ).toBe('+1-555-0100');
});

test.each([
  ['N:Lee;Ann;;;', 'Ann Lee'],
  ['ORG:Acme;Accounts', 'Acme'],
])('takes the name from %s when FN is absent', (line, expectedName) => {
  expect(readCard('3.0', line).name).toBe(expectedName);
});

test.each([
  [
    'nameless',
    createCard('2.1', 'EMAIL:bo@example.com'),
    'bo@example.com',
    /no name/,
  ],
  ['truncated', 'BEGIN:VCARD\r\nFN:Bo\r\n', 'Bo', /cut short/],
  [
    'malformed',
    createCard('3.0', 'FN:Bo', 'TEL;TYPE="cell:1'),
    'Bo',
    /damaged/,
  ],
])(
  'skips only the %s card, and names it',
  (problem, card, label, expectedReason) => {
    expect(readClients(card + createCard('3.0', 'FN:Ann'))).toMatchObject({
      clients: [{ name: 'Ann' }],
      skipped: [
        { row: 1, label, reason: expect.stringMatching(expectedReason) },
      ],
    });
  },
);

test('skips a card whose fields are too long', () => {
  const card = createCard('3.0', 'FN:Ann', `NOTE:${'x,'.repeat(15000)}`);
  expect(readClients(card).skipped).toEqual([
    { row: 1, label: 'Ann', reason: 'It is too long.' },
  ]);
});
