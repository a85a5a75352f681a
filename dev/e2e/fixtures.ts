import { test as base, type BrowserContextOptions, expect } from '@playwright/test';
import { type Employer, Phone } from './Phone';

interface Fixtures {
  newPhone(options?: BrowserContextOptions): Promise<Phone>;
  /** A new phone, with the person signed in. */
  phoneOf(employer: Employer, person: string, options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  async newPhone({ browser }, provide) {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await Phone.switchOn(browser, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ crashes }) => crashes)).toEqual([]);
  },
  async phoneOf({ newPhone }, provide) {
    await provide(async (employer, person, options) => {
      const phone = await newPhone(options);
      await phone.signIn(employer, person);
      return phone;
    });
  },
});

export { expect };
export { createOrganisation } from '../testing/createOrganisation';
