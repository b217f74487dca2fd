import { expect, test } from '../support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

test('the dev panel switches the framed phone to airplane mode', async ({
  context,
}) => {
  const page = await context.newPage();
  await page.goto('/');
  await page.frameLocator('iframe').getByRole('button').first().waitFor();
  const [phoneFrame] = page.mainFrame().childFrames();

  await page.getByLabel('Airplane mode').check();

  const isOnline = await phoneFrame.evaluate(
    () =>
      new Promise(resolve =>
        window.devPhone.services.connectivity.subscribe(resolve),
      ),
  );
  expect(isOnline).toBe(false);
});
