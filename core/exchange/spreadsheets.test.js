import {
  TEST_CONTEXT,
  acceptAndConvertEstimate,
  createSentDocument,
  createTestDraft,
  createTestPayment,
} from '../../test/support/bookkeeping.js';
import { parseCsvRows } from '../../test/support/csv.js';
import { recordPayment, recordRefund } from '../documents/index.js';
import { buildSpreadsheets, readClients } from './index.js';

const { profile, client, today } = TEST_CONTEXT;

const exportRecords = (records, options) =>
  buildSpreadsheets(
    { profile, clients: [], documents: [], ...records },
    { today, locale: 'en-US', ...options },
  );

const exportNotesCell = async notes => {
  const { clients } = await exportRecords({ clients: [{ ...client, notes }] });
  return parseCsvRows(clients)[0].Notes;
};

test.each([
  '=SUM(A1:A9)',
  '=A1\n+A2',
  ' =A1',
  '@home',
  '-10% off',
  '+44 7700 900123',
  '07700900123',
  '1234567890123456789',
  '3/4',
  '1E5',
  'MAR-0007',
  'TRUE',
])('marks %j as text', async text => {
  expect(await exportNotesCell(text)).toBe(`'${text}`);
});

test.each(['INV-0007', '4 Mill Lane,\n"Rear"', 'ann@example.com', "'t Hoekje"])(
  'leaves %j as typed',
  async text => {
    expect(await exportNotesCell(text)).toBe(text);
  },
);

test('exported clients import unchanged', async () => {
  const fields = {
    name: '=Zoë & "Sons"',
    email: 'zoe@example.com',
    phone: '+44 7700 900123',
    address: '4 Mill Lane\nLeeds',
    taxId: '0012345',
    notes: "'007",
  };
  const { clients } = await exportRecords({
    clients: [{ ...client, ...fields }],
  });
  expect(readClients(clients).clients).toEqual([fields]);
});

test('writes a refund as a negative number', async () => {
  const paid = recordPayment(
    createSentDocument(),
    createTestPayment(20000),
    TEST_CONTEXT,
  );
  const refunded = recordRefund(paid, createTestPayment(5050), TEST_CONTEXT);
  const { payments } = await exportRecords({ documents: [refunded] });
  const rows = parseCsvRows(payments);
  expect(rows.map(row => row.Amount)).toEqual(['200.00', '-50.50']);
});

test('lists a carried deposit once, on its estimate', async () => {
  const sent = createSentDocument({ type: 'estimate' });
  const { estimate, invoice } = acceptAndConvertEstimate(
    recordPayment(sent, createTestPayment(12000), TEST_CONTEXT),
  );
  const { payments } = await exportRecords({ documents: [estimate, invoice] });
  expect(parseCsvRows(payments)).toMatchObject([
    { Number: 'EST-0001', Amount: '120.00' },
  ]);
});

test('uses semicolons in a locale with a decimal comma', async () => {
  const { lines } = await exportRecords(
    { documents: [createTestDraft({ unitPrice: 125050 })] },
    { locale: 'de-DE' },
  );
  expect(lines).toContain(';1250,50;1250,50;');
});

test("a Draft shows its client's current name", async () => {
  const { documents } = await exportRecords({
    documents: [createTestDraft()],
    clients: [{ ...client, name: 'Noor Ray' }],
  });
  expect(parseCsvRows(documents)[0].Client).toBe('Noor Ray');
});

test('a period selects a payment by its own date, not the issue date', async () => {
  const invoice = recordPayment(
    createSentDocument(),
    createTestPayment(100, { date: '2027-04-30' }),
    TEST_CONTEXT,
  );
  const { documents, payments } = await exportRecords(
    { documents: [invoice] },
    { period: { from: '2027-04-01', to: '2027-04-30' } },
  );
  expect(parseCsvRows(documents)).toHaveLength(0);
  expect(parseCsvRows(payments)).toHaveLength(1);
});

test('writes an amount that repeats the row above in its own currency', async () => {
  const draft = createTestDraft();
  const { documents } = await exportRecords({
    documents: [draft, { ...draft, id: 'yen', currency: 'JPY' }],
  });
  expect(parseCsvRows(documents).map(row => row.Total)).toEqual([
    '500.00',
    '50000',
  ]);
});
