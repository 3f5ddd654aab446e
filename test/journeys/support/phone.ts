import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export const PASSWORD = 'correct horse battery';

export const defaultContextOptions = {
  viewport: { width: 900, height: 884 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** One browser context: the app in its frame, and the device bench beside it. */
export class Phone {
  readonly app;
  readonly bench;

  constructor(readonly page: Page) {
    this.app = page.locator('body > div');
    this.bench = page.locator('#bench');
  }

  button(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.app.getByText(text).filter({ visible: true });
  }

  field(name: string) {
    return this.app.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  panel(name: string) {
    return this.bench.getByRole('region', { name, exact: true });
  }

  async tap(name: string | RegExp) {
    await this.button(name).click();
  }

  async choose(name: string, group?: string) {
    const within = group ? this.app.getByRole('radiogroup', { name: group }) : this.app;
    await within.getByRole('radio', { name, exact: true }).click();
  }

  async fill(values: Record<string, string | number>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(String(value));
  }

  private get backLink() {
    return this.app.getByRole('link', { name: 'Go back' });
  }

  async back() {
    await this.backLink.click();
  }

  /** From any screen that has no unsaved form. */
  async openTab(name: 'Dashboard' | 'Activities' | 'Food' | 'Devices') {
    const tab = this.app.getByRole('tab', { name });
    // A screen can close between finding its link and clicking it, so a failed step starts over.
    await expect(async () => {
      for (;;) {
        const control = await tab.or(this.backLink).elementHandle();
        const isTab = (await control.getAttribute('role')) === 'tab';
        await control.click();
        if (isTab) return;
        await control.waitForElementState('hidden');
      }
    }).toPass({ timeout: 60_000 });
  }

  async openSettings() {
    await this.openTab('Dashboard');
    await this.tap('Settings');
  }

  async signUp(email = `${randomUUID()}@example.com`) {
    await this.fill({ Email: email, Password: PASSWORD });
    await this.tap('Create account');
    return email;
  }

  async signIn(email: string, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async fillProfile({
    age = 40,
    heightCm = 175,
    weightKg = 70,
    sex = 'Male',
    pregnant = false,
    type1Diabetes = false,
  } = {}) {
    const year = (await this.page.evaluate(() => new Date().getFullYear())) - age;
    await this.choose('Metric');
    await this.fill({
      'Day of birth': 1,
      'Month of birth': 1,
      'Year of birth': year,
      Height: heightCm,
      Weight: weightKg,
    });
    await this.choose(pregnant ? 'Female' : sex);
    if (pregnant) await this.choose('Yes', 'pregnant');
    if (type1Diabetes) await this.choose('Yes', 'diabetes');
  }

  /** Ends on the Devices tab. */
  async onboard(answers?: Parameters<Phone['fillProfile']>[0]) {
    await this.fillProfile(answers);
    await this.tap('Continue');
    await this.app.getByRole('checkbox', { name: 'I understand and accept' }).click();
    await this.tap('Finish');
    await expect(this.app.getByRole('tab', { name: 'Devices' })).toHaveAttribute('aria-selected', 'true');
  }

  async startAsNewUser(answers?: Parameters<Phone['onboard']>[0]) {
    const email = await this.signUp();
    await this.onboard(answers);
    return email;
  }

  /** Ends on that metric's detail screen. */
  async addReading(
    kind: 'Blood pressure' | 'Weight' | 'Temperature',
    values: Record<string, string | number>,
  ) {
    await this.openTab('Dashboard');
    await this.tap('Add a reading');
    await this.tap(kind);
    await this.fill(values);
    await this.tap('Save');
    await this.app.getByRole('radiogroup', { name: 'Period' }).waitFor();
  }

  async loadSampleHistory(name = 'Load sample history') {
    await this.panel('Sample history').getByRole('button', { name }).click();
    await expect(this.panel('Sample history')).toContainText('Loaded', { timeout: 120_000 });
  }
}
