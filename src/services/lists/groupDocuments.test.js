import { groupByDaysOverdue, groupByIssueDate } from './groupDocuments.js';

const CONTEXT = { today: '2027-03-10', locale: 'en-US' };

const createSummaries = dates =>
  dates.map(date => ({ id: date, issueDate: date, dueDate: date }));

const listTitles = items =>
  items.filter(item => item.isHeader).map(item => item.title);

test('recent days are named, and earlier ones are grouped by month', () => {
  const summaries = createSummaries([
    '2027-03-11',
    '2027-03-10',
    '2027-03-09',
    '2027-03-08',
    '2026-03-08',
  ]);

  expect(listTitles(groupByIssueDate(summaries, CONTEXT))).toEqual([
    'Upcoming',
    'Today',
    'Yesterday',
    'March 2027',
    'March 2026',
  ]);
});

test("a month's documents follow one header", () => {
  const summaries = createSummaries(['2027-02-28', '2027-02-01']);

  expect(groupByIssueDate(summaries, CONTEXT)).toMatchObject([
    { title: 'February 2027' },
    ...summaries,
  ]);
});

test.each([
  ['2027-02-08', 'Up to 30 days late'],
  ['2027-02-07', '31 to 60 days late'],
  ['2026-12-10', '61 to 90 days late'],
  ['2026-12-09', 'Over 90 days late'],
])('an invoice due %s is under "%s"', (dueDate, expected) => {
  expect(
    listTitles(groupByDaysOverdue(createSummaries([dueDate]), CONTEXT)),
  ).toEqual([expected]);
});
