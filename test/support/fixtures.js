import { expect, test as baseTest } from '@playwright/test';
import { createBusiness } from './business.js';
import { createPhone } from './phone.js';
import {
  getPhoneLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './phoneOptions.js';

export { expect };

export const test = baseTest.extend({
  ...PHONE_CONTEXT_OPTIONS,
  launchOptions: [getPhoneLaunchOptions(), { scope: 'worker' }],

  // Opens another phone. A console error on any phone fails the test.
  openPhone: async (
    { browser, colorScheme, locale, permissions, timezoneId, viewport },
    provide,
  ) => {
    const defaults = { colorScheme, locale, permissions, timezoneId, viewport };
    const phones = [];
    await provide(async options => {
      const phone = await createPhone(browser, { ...defaults, ...options });
      phones.push(phone);
      return phone;
    });

    const errors = phones.flatMap(phone => phone.listConsoleErrors());
    await Promise.all(phones.map(phone => phone.context.close()));
    expect(errors, 'console errors').toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),

  page: ({ phone }, provide) => provide(phone.page),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  account: async ({}, provide) => provide(await createBusiness()),
});
