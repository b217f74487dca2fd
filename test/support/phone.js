import fs from 'node:fs/promises';
import { watchConsoleErrors } from './consoleErrors.js';
import { PHONE_CONTEXT_OPTIONS } from './phoneOptions.js';
import { waitUntil } from './waitUntil.js';

const APP_START_TIMEOUT_MS = 90000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const PERMISSION_SETTINGS = {
  granted: 'granted',
  denied: 'denied',
  undetermined: 'prompt',
};

/** Runs in the page. */
const hasStoredText = async text => {
  const { storage } = window.devPhone.services;
  const values = await storage.getMany(await storage.getAllKeys());
  return Object.values(values).some(value => value?.includes(text));
};

const receiveDownloads = async (page, action, count) => {
  const downloads = [];
  await Promise.all([
    page.waitForEvent(
      'download',
      download => downloads.push(download) === count,
    ),
    action(),
  ]);
  return Promise.all(
    downloads.map(async download => ({
      fileName: download.suggestedFilename(),
      content: await fs.readFile(await download.path()),
    })),
  );
};

/** Opens the app in a browser context of its own, as a fresh install. */
export const createPhone = async (browser, contextOptions = {}) => {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    ...contextOptions,
  });
  // Cuts Vite's socket, so that saving a file never reloads the page.
  await context.routeWebSocket(/./, () => {});
  const page = await context.newPage();
  const consoleErrors = watchConsoleErrors(page);
  const pageSession = await context.newCDPSession(page);
  await pageSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });

  const setDeviceSetting = (name, value) =>
    page.evaluate(
      setting => window.devPhone.setDeviceSetting(...setting),
      [name, value],
    );

  const startApp = async () => {
    await page.goto('/', { timeout: APP_START_TIMEOUT_MS });
    await waitUntil(
      async () => {
        const hasStarted = await page.evaluate(() => 'devPhone' in window);
        const errors = consoleErrors.listConsoleErrors();
        if (!hasStarted && errors.length > 0) {
          throw new Error(`The app did not start:\n${errors.join('\n')}`);
        }
        return hasStarted;
      },
      { description: 'the app to start', timeoutMs: APP_START_TIMEOUT_MS },
    );
  };

  await startApp();

  return {
    page,
    context,
    ...consoleErrors,
    setDeviceSetting,
    restart: startApp,
    setAirplaneMode: isOn => setDeviceSetting('airplaneMode', isOn),
    setShareResult: result => setDeviceSetting('shareResult', result),
    screenshot: path => page.screenshot({ path }),

    /** Signs in to an onboarded account without typing, and waits for the tabs. */
    signIn: async ({ email, password }) => {
      await page.evaluate(
        credentials =>
          window.devPhone.services.auth.signInOrCreateAccount(...credentials),
        [email, password],
      );
      await page
        .getByRole('tab', { name: 'Dashboard' })
        .waitFor({ timeout: APP_START_TIMEOUT_MS });
    },

    /** Unsaved input is stored in the background, so call this before a restart. */
    waitForStoredText: text =>
      waitUntil(() => page.evaluate(hasStoredText, text), {
        description: `${text} to be stored`,
      }),

    setPermission: async (name, status) => {
      const { targetInfo } = await pageSession.send('Target.getTargetInfo');
      await pageSession.send('Browser.setPermission', {
        browserContextId: targetInfo.browserContextId,
        permission: { name },
        setting: PERMISSION_SETTINGS[status],
      });
    },

    /** Runs `action`, and answers the photo or file picker that it opens. */
    chooseFiles: async (action, files) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        action(),
      ]);
      await chooser.setFiles(files);
    },

    /** Runs `action`, and returns the `count` files that it shares. */
    receiveSharedFiles: (action, count = 1) =>
      receiveDownloads(page, action, count),
  };
};
