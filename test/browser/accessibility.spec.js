import { ROUTES } from '../../src/config/routes.js';
import { auditScreen } from '../support/accessibility/audit.js';
import { signInToTourBusiness } from '../support/accessibility/business.js';
import {
  runSteps,
  SIGNED_IN_TOURS,
  SIGNED_OUT_TOURS,
} from '../support/accessibility/tours.js';
import { expect, test } from '../support/fixtures.js';

test.use({ viewport: { width: 320, height: 640 } });
test.slow();

const auditTour = async (phone, stops) => {
  const { page } = phone;
  for (const { name, route, dialog, steps } of stops) {
    await test.step(name, async () => {
      await runSteps(phone, steps);
      if (route) {
        // React Navigation titles the page with the focused route's name.
        await expect(page).toHaveTitle(route);
      }
      if (dialog) {
        await expect(page.getByRole('dialog', { name: dialog })).toBeVisible();
      }
      expect.soft(await auditScreen(phone), name).toEqual([]);
    });
  }
};

test('the tours visit every route', () => {
  const touredRoutes = Object.values({
    ...SIGNED_OUT_TOURS,
    ...SIGNED_IN_TOURS,
  })
    .flat()
    .map(stop => stop.route);
  // Tabs is a navigator, with no screen of its own.
  const screenRoutes = Object.values(ROUTES).filter(
    route => route !== ROUTES.Tabs,
  );

  expect(screenRoutes.filter(route => !touredRoutes.includes(route))).toEqual(
    [],
  );
});

for (const [name, stops] of Object.entries(SIGNED_OUT_TOURS)) {
  test(`tour of ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ reducedMotion: 'reduce' });

    await auditTour(phone, stops);
  });
}

for (const [name, stops] of Object.entries(SIGNED_IN_TOURS)) {
  test(`tour of ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ reducedMotion: 'reduce' });
    await signInToTourBusiness(phone);

    await auditTour(phone, stops);
  });
}
