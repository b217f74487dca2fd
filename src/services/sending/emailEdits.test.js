import {
  applyEmailEdits,
  collectEmailEdits,
  isMessageStale,
} from './emailEdits.js';

const DEFAULTS = {
  to: 'ann@example.com',
  subject: 'INV-0001',
  body: '$100 is due',
};
const DEFAULTS_AFTER_PAYMENT = { ...DEFAULTS, body: '$40 is due' };

const createEdits = changes =>
  collectEmailEdits({ ...DEFAULTS, ...changes }, DEFAULTS, {});

test('an unedited body follows the balance while an edited subject is kept', () => {
  const edits = createEdits({ subject: 'Your hallway' });

  expect(applyEmailEdits(DEFAULTS_AFTER_PAYMENT, edits)).toEqual({
    to: 'ann@example.com',
    subject: 'Your hallway',
    body: '$40 is due',
  });
});

test('a body edited before a payment is stale after it', () => {
  const edits = createEdits({ body: 'Hi Ann, $100 please' });

  expect(isMessageStale(DEFAULTS, edits)).toBe(false);
  expect(isMessageStale(DEFAULTS_AFTER_PAYMENT, edits)).toBe(true);
});

test('a stale body stays stale when another field is edited', () => {
  const edits = createEdits({ body: 'Hi Ann, $100 please' });
  const values = {
    ...applyEmailEdits(DEFAULTS_AFTER_PAYMENT, edits),
    subject: 'Your hallway',
  };

  const nextEdits = collectEmailEdits(values, DEFAULTS_AFTER_PAYMENT, edits);

  expect(isMessageStale(DEFAULTS_AFTER_PAYMENT, nextEdits)).toBe(true);
});

test("a recipient typed for the previous client gives way to the new client's", () => {
  const edits = createEdits({ to: 'ann@work.example.com' });

  const values = applyEmailEdits({ ...DEFAULTS, to: 'bob@example.com' }, edits);

  expect(values.to).toBe('bob@example.com');
});
