import {
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TestRole } from '../../dev/testLogins';
import { testWithServer } from './serverFixtures';
import { button, signIn, tab } from './steps';
import { watchForProblems } from './watchForProblems';

interface PhoneFixtures {
  /** A fresh install on a device of its own, past the guide, with no permission granted. */
  openPhone(options?: BrowserContextOptions): Promise<Page>;
  /** Another phone, signed in with a test login and showing the tabs. */
  signedInAs(role: TestRole, options?: BrowserContextOptions): Promise<Page>;
}

export const test = testWithServer.extend<PhoneFixtures>({
  openPhone: async ({ browser, urls }, use) => {
    const devices: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async options => {
      const device = await browser.newContext(options);
      devices.push(device);
      await watchForProblems(device, problems);
      const phone = await device.newPage();
      await phone.goto(urls.preview);
      await button(phone, 'Skip').click();
      return phone;
    });
    await Promise.all(devices.map(device => device.close()));
    expect(problems).toEqual([]);
  },

  signedInAs: ({ openPhone, accounts }, use) =>
    use(async (role, options) => {
      const phone = await openPhone(options);
      await signIn(phone, accounts[role]);
      await expect(tab(phone, 'Explore')).toBeVisible();
      return phone;
    }),
});
