// Tour steps that reach the screens that are not routes.
import { DEVICE_KEY } from '../../../src/repositories/keys.js';
import { createBusiness } from '../business.js';
import { readCode } from '../inbox.js';
import { getField } from '../locators.js';
import { pressButton } from '../tabsPage.js';

const SYNC_URL_PATTERN = '**/us-central1/sync';

/** Leaves every sync request pending, so that the profile never arrives. */
export const suspendSync = ({ page }) => page.route(SYNC_URL_PATTERN, () => {});

export const signInWithForgottenPassword = async ({ page }) => {
  const { email } = await createBusiness();
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Six-digit code').fill(await readCode(email));
  await getField(page, 'New password').waitFor();
};

export const restartWithNewerDataFormat = async ({ page, restart }) => {
  await page.evaluate(
    ([key, text]) => window.devPhone.services.storage.setItem(key, text),
    [DEVICE_KEY, JSON.stringify({ formatVersion: Number.MAX_SAFE_INTEGER })],
  );
  await restart();
};

export const restartWithPendingStorage = async ({ page, restart }) => {
  // The entry point assigns devPhone before the app's first read.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'devPhone', {
      configurable: true,
      set: devPhone => {
        devPhone.services.storage.getMany = () => new Promise(() => {});
        Object.defineProperty(window, 'devPhone', { value: devPhone });
      },
    });
  });
  await restart();
  await page.getByRole('main').waitFor();
};

/** Makes Preview throw while it renders, which the error boundary catches. */
export const injectPreviewFailure = ({ page, allowConsoleError }) => {
  allowConsoleError(/Simulated render failure/);
  return page.evaluate(() => {
    window.devPhone.services.HtmlView = () => {
      throw new Error('Simulated render failure');
    };
  });
};
