import developmentNotes from './developmentNotes.json';
import { isNoteReadCorrectly } from './scoring.js';

const createNote = (text, expectedLines) => ({
  trade: 'plumbing',
  currency: 'USD',
  locale: 'en-US',
  text,
  expectedLines,
});

test('accepts a total in either form', () => {
  const note = createNote('3 taps for 135', [{ quantity: 1, unitPrice: 135 }]);

  expect(isNoteReadCorrectly(note)).toBe(true);
});

test.each([
  ['a wrong price', [{ quantity: 3, unitPrice: 44 }]],
  ['swapped figures', [{ quantity: 45, unitPrice: 3 }]],
  ['an unexpected stated line', []],
])('rejects %s', (_name, expectedLines) => {
  expect(isNoteReadCorrectly(createNote('3 taps at 45', expectedLines))).toBe(
    false,
  );
});

test('the reader misreads no development note', () => {
  const misread = developmentNotes.notes.filter(
    note => !isNoteReadCorrectly(note),
  );

  expect(misread.map(note => note.text)).toEqual([]);
});
