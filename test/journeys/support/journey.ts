import { test as base, type BrowserContext, type BrowserContextOptions, expect } from '@playwright/test';
import { defaultContextOptions, Phone } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** Starts the phone's clock at this time; `phone.page.clock` then moves it. */
  time?: string;
  /** Runs with the local stand-ins instead of the server. */
  withoutServer?: boolean;
}

// Chromium logs each refused or failed request, and journeys cause those on purpose.
const EXPECTED_ERROR = /^Failed to load resource/;

/** Any other console error, on any phone, fails the journey. */
export const test = base.extend<{ newPhone: (options?: PhoneOptions) => Promise<Phone>; phone: Phone }>({
  newPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async ({ time, withoutServer, ...options } = {}) => {
      const context = await browser.newContext({ ...defaultContextOptions, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && !EXPECTED_ERROR.test(message.text()) && errors.push(message.text()),
      );
      if (time) await page.clock.install({ time });
      const server = withoutServer ? '' : (process.env.SERVER_URL ?? '');
      await page.goto(`${process.env.APP_URL}/?server=${server}`);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
