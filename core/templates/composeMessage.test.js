import {
  createSampleDocument,
  createSamplePayment,
} from '../../test/support/sampleDocuments.js';
import { composeMessage } from './composeMessage.js';

const composeSample = (overrides, purpose) =>
  composeMessage(createSampleDocument(overrides), { locale: 'en-US', purpose });

test('an invoice states the amount, due date and payment link', () => {
  const businessSnapshot = { paymentLink: 'https://pay.example/a' };

  expect(composeSample({ businessSnapshot })).toEqual({
    subject: 'Invoice INV-0007 from Alder & Finch Painting',
    body: [
      'Hello Maya Okafor,',
      'Thank you for your business. Invoice INV-0007 is attached.',
      'The amount due is $120.00. Due date: Mar 15, 2027.',
      'You can pay online at https://pay.example/a',
      'If you have any questions, just reply to this message.',
      'Kind regards,\nAlder & Finch Painting\n(937) 555-0142',
    ].join('\n\n'),
  });
});

test('an estimate states its deposit', () => {
  const { body } = composeSample({ type: 'estimate', deposit: { pct: 25 } });

  expect(body).toContain('A deposit of $30.00');
});

test('a reminder states the current balance', () => {
  const { body } = composeSample(
    { activity: [createSamplePayment(2000)] },
    'reminder',
  );

  expect(body).toContain(
    'With $20.00 already paid, the balance due is $100.00.',
  );
});

test("a follow-up uses the business's own title", () => {
  const estimate = {
    type: 'estimate',
    number: 'Q-1',
    businessSnapshot: { estimateTitle: 'Quote' },
  };

  expect(composeSample(estimate, 'reminder').subject).toBe(
    'Following up on Quote Q-1 from Alder & Finch Painting',
  );
});

test('a receipt states what was received', () => {
  const { body } = composeSample(
    { activity: [createSamplePayment(12000)] },
    'receipt',
  );

  expect(body).toContain('We have received $120.00 for Invoice INV-0007.');
});

test('the subject is always one line', () => {
  const businessSnapshot = { name: 'Alder\r\nBcc: a@example.com' };

  expect(composeSample({ businessSnapshot }).subject).toBe(
    'Invoice INV-0007 from Alder Bcc: a@example.com',
  );
});
