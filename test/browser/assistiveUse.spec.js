import { setDisplay } from '../support/accessibility/audit.js';
import { signInToTourBusiness } from '../support/accessibility/business.js';
import { expect, test } from '../support/fixtures.js';
import {
  getDashboardTotal,
  getDocumentRow,
  openTab,
  pressButton,
  waitForSync,
} from '../support/tabsPage.js';

const FRAME_COUNT = 30;
const FRAME_DURATION_MS = 16;
// Longer than a test's timeout, because pauseAt refuses a time in the page's past.
const PAUSE_OFFSET_MS = 5 * 60 * 1000;

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Presses a switch, and counts the styles that its thumb passes through. */
const countThumbPositions = async control => {
  const { clock } = control.page();
  const thumb = control.locator('[style*="translateX"]');
  const readTransform = () => thumb.evaluate(({ style }) => style.transform);
  // On the real clock, one slow frame can outlast the whole animation.
  await clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  const transforms = new Set([await readTransform()]);
  await control.click();
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    await clock.runFor(FRAME_DURATION_MS);
    transforms.add(await readTransform());
  }
  return transforms.size;
};

test('amounts and statuses are read out with what they belong to', async ({
  phone,
  page,
}) => {
  await signInToTourBusiness(phone);

  await expect(getDashboardTotal(page, 'Outstanding')).toMatchAriaSnapshot(
    '- group "Outstanding": Outstanding $10,350.00',
  );
  await expect(getDocumentRow(page, 'INV-0001')).toHaveAccessibleName(
    /^Ann Lee \$12,350.00 INV-0001 · \d+ days late Overdue \$10,350.00 left to pay$/,
  );
});

test('Sync now does what pulling a list down does', async ({
  phone,
  page,
  account,
}) => {
  await phone.signIn(account);
  await waitForSync(page);
  await pressButton(page, /^Sync status/);

  const [response] = await Promise.all([
    page.waitForResponse(/\/sync$/),
    pressButton(page, 'Sync now'),
  ]);

  expect(response.ok()).toBe(true);
});

test("in large text a snackbar stays above the Editor's footer", async ({
  phone,
  page,
}) => {
  await signInToTourBusiness(phone);
  await getDocumentRow(page, 'EST-0001').click();
  await pressButton(page, /^Siding/);
  await setDisplay(phone, { colorScheme: 'dark', fontScale: 2 });

  await pressButton(page, 'Delete item');

  const snackbar = await page
    .getByRole('status')
    .filter({ hasText: 'Undo' })
    .boundingBox();
  const footerButton = await getButton(page, 'Save draft').boundingBox();
  expect(snackbar.y + snackbar.height).toBeLessThan(footerButton.y);
});

test("the Paywall's button needs no scrolling on a small phone", async ({
  openPhone,
  account,
}) => {
  const phone = await openPhone({ viewport: { width: 320, height: 640 } });
  await phone.signIn(account);
  await openTab(phone.page, 'Settings');

  await pressButton(phone.page, 'See Pro plans');

  await expect(getButton(phone.page, 'Start free trial')).toBeInViewport({
    ratio: 1,
  });
});

test.describe('a switch', () => {
  const toggleSwitch = async (phone, account) => {
    await phone.page.clock.install();
    await phone.restart();
    await phone.signIn(account);
    await openTab(phone.page, 'Settings');
    await pressButton(phone.page, /^Currency and tax/);
    return countThumbPositions(
      phone.page.getByRole('switch', { name: 'Prices include tax' }),
    );
  };

  test('slides by default', async ({ phone, account }) => {
    expect(await toggleSwitch(phone, account)).toBeGreaterThan(2);
  });

  test('has no intermediate position under reduced motion', async ({
    openPhone,
    account,
  }) => {
    const phone = await openPhone({ reducedMotion: 'reduce' });

    expect(await toggleSwitch(phone, account)).toBe(2);
  });
});
