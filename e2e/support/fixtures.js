import { test as base, expect } from '@playwright/test';
import { createApiClient } from './api';
import { VIEWPORTS, createPage, loadApp } from './devices';
import { addSession, createGroup } from './groups';
import { readMail } from './mail';
import { DEFAULT_NAMES } from './names';
import { createTranslator } from './translation';

export { expect };

export const test = base.extend({
  language: ['en', { option: true }],
  names: [DEFAULT_NAMES, { option: true }],
  iceTransportPolicy: ['all', { option: true }],

  t: ({ language }, use) => use(createTranslator(language)),
  api: ({}, use) => use(createApiClient()),
  readMail: ({}, use) => use(readMail),
  addSession: ({}, use) => use(addSession),
  createGroup: ({ names, language }, use) =>
    use(options => createGroup({ names, language, ...options })),

  /** Opens an isolated page. An uncaught error in it fails the test. */
  openPage: async ({ browser, iceTransportPolicy }, use) => {
    const pages = [];
    const pageErrors = [];
    await use(async viewport => {
      const page = await createPage(browser, { viewport, iceTransportPolicy });
      page.on('pageerror', error => pageErrors.push(error.stack || error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** Opens the app on a new device, signed in as `user`, or signed out if `user` is null. */
  openDevice: ({ openPage, language }, use) =>
    use(async (user, { kind = 'phone', ...options } = {}) => {
      const page = await openPage(VIEWPORTS[kind]);
      const session = user?.session;
      await loadApp(page, { session, kind, locale: language, ...options });
      return page;
    }),
});
