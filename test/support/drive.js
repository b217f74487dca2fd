import { chromium } from 'playwright-core';
import { closeAdmin } from './admin.js';
import { createPhone } from './phone.js';
import { getPhoneLaunchOptions } from './phoneOptions.js';

export { DEMO_ACCOUNT } from '../../dev/demo/account.js';
export * from './index.js';

/**
 * Runs `script({phone, page, openPhone})` outside the test runner, against the
 * stack at DEV_PORT_OFFSET, then prints the phones' console errors.
 */
export const drivePhone = async (script, contextOptions) => {
  const browser = await chromium.launch(getPhoneLaunchOptions());
  const phones = [];
  const openPhone = async options => {
    const phone = await createPhone(browser, options);
    phones.push(phone);
    return phone;
  };

  try {
    const phone = await openPhone(contextOptions);
    return await script({ phone, page: phone.page, openPhone });
  } finally {
    phones
      .flatMap(phone => phone.listConsoleErrors())
      .forEach(error => console.error(`Console error: ${error}`));
    await Promise.all([browser.close(), closeAdmin()]);
  }
};
