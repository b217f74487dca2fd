// Shows that each check of the tours can fail, by adding a fault to Welcome.
import { auditScreen } from '../support/accessibility/audit.js';
import { expect, test } from '../support/fixtures.js';

// Every text fits its box at the default size, and only there.
const FAULTY_STYLES = `
  .faults { position: fixed; top: 0; font-size: 14px; color: #000; background: #fff; }
  .faults p { width: 100px; }
  @media (prefers-color-scheme: dark) { .dim-when-dark { color: #ccc; } }
  @media (prefers-color-scheme: light) { .dim-when-light { color: #ccc; } }`;

const FAULTS = [
  {
    html: '<p style="overflow: hidden; white-space: nowrap">Balance due</p>',
    expectedProblem: /^Truncated text: "Balance due"/,
  },
  {
    html: '<input aria-label="Price" inputmode="decimal" value="11500.00" style="width: 90px; height: 44px; font: inherit">',
    expectedProblem: /^Truncated text: "11500.00"/,
  },
  {
    html: '<div style="height: 20px"><div>Overdue</div></div>',
    expectedProblem: /^Overflowing text: "Overdue"/,
  },
  {
    html: '<p style="overflow-wrap: break-word">$12,350.00</p>',
    expectedProblem: /^Broken word: "\$12,350.00"/,
  },
  {
    html: '<input aria-label="Unit" placeholder="Square feet" style="width: 100px; height: 44px; font: inherit">',
    expectedProblem: /^Clipped placeholder: "Square feet"/,
  },
  {
    html: '<textarea aria-label="Notes" placeholder="Gate code" style="width: 100px; height: 44px; font: inherit"></textarea>',
    expectedProblem: /^Clipped placeholder: "Gate code"/,
  },
  {
    html: '<p class="dim-when-light">Light</p>',
    expectedProblem: /^Light theme, axe color-contrast.*>Light</s,
  },
  {
    html: '<p class="dim-when-dark">Dark</p>',
    expectedProblem: /^Dark theme, axe color-contrast.*>Dark</s,
  },
  {
    html: '<button aria-label="Add" style="width: 44px; height: 43px"></button>',
    expectedProblem: /^Small target: "Add" is 44x43/,
  },
];

test('the audit reports every kind of fault', async ({ phone, page }) => {
  await expect(page).toHaveTitle('Welcome');
  await page.addStyleTag({ content: FAULTY_STYLES });
  await page
    .getByRole('main')
    .evaluate(
      (main, html) => main.insertAdjacentHTML('beforeend', html),
      `<div class="faults">${FAULTS.map(({ html }) => html).join('')}</div>`,
    );

  expect(await auditScreen(phone)).toEqual(
    FAULTS.map(({ expectedProblem }) => expect.stringMatching(expectedProblem)),
  );
});
