import { type Browser, type BrowserContextOptions, expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../provider/password';
import { currentStack } from '../stack/Stack';

/** An organisation, as far as signing in needs it. */
export interface Employer {
  id: string;
  emailOf(person: string): string;
}

/** The app in a browser of its own, handled as a person would. */
export class Phone {
  readonly page: Page;
  /** Errors that nothing caught. */
  readonly crashes: string[] = [];

  /** Unless told otherwise, the phone is in another zone than the organisation, which must change nothing. */
  static async switchOn(browser: Browser, options: BrowserContextOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'America/Los_Angeles',
      ...options,
    });
    const phone = new Phone(await context.newPage());
    await phone.page.goto(new URL('/app.html', currentStack().appUrl).href, { timeout: 120_000 });
    return phone;
  }

  private constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.crashes.push(error.stack ?? error.message));
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string | RegExp) => this.page.getByRole('textbox', { name, exact: true });
  /** Text on the screen that is showing; covered screens and other tabs stay in the page, and are left out. */
  text = (text: string | RegExp) =>
    this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });

  press = (name: string | RegExp) => this.button(name).click();
  openTab = (name: 'Home' | 'Schedule' | 'Time' | 'Expenses') =>
    this.page.getByRole('tab', { name, exact: true }).last().click();
  back = () => this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  restart = () => this.page.reload();
  /** The app saves its last lists half a second after they arrive. */
  letListsBeSaved = () => this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1500)));

  /** From any tab, opens a screen listed under More. */
  async open(title: string) {
    await this.press('More');
    await this.press(new RegExp(`^${title}`));
  }

  /** Works the controls that stand in for the phone itself. */
  async panel(work: (panel: Locator) => Promise<unknown>) {
    await this.page.keyboard.press('F2');
    await work(this.page.locator('#panel'));
    await this.page.keyboard.press('F2');
  }

  setOffline = (offline: boolean) => this.panel((panel) => panel.getByLabel('Offline').setChecked(offline));
  expireSignIn = () =>
    this.panel((panel) => panel.getByRole('button', { name: 'Expire the sign-in' }).click());

  /** Goes through the organisation's own page, without waiting for what comes of it. */
  async tryToSignIn(company: string, email: string) {
    await this.field('Company identifier').fill(company);
    const [provider] = await Promise.all([this.page.waitForEvent('popup'), this.press('Sign in')]);
    await provider.getByLabel('E-mail').fill(email);
    await provider.getByLabel('Password').fill(PASSWORD);
    await provider.getByRole('button', { name: 'Sign in', exact: true }).click({ noWaitAfter: true });
  }

  async signIn(employer: Employer, person: string) {
    await this.tryToSignIn(employer.id, employer.emailOf(person));
    await expect(this.field('Company identifier')).toBeHidden({ timeout: 60_000 });
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }
}
