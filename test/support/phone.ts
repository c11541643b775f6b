import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { PhoneState } from '../../dev/browser/phoneState';
import { DEV_PREFIX } from '../../dev/browser/stored';
import type { Person } from '../../dev/sample/cast';
import { formatDate } from '../../domain/time';
import { PHONE } from './chromium';
import { connectClient } from './client';

export interface PhoneOptions extends BrowserContextOptions {
  /** What the stand-in phone holds at first, such as `{ calendarPermission: 'granted' }`. */
  phone?: Partial<PhoneState>;
}

async function savedSignIn(person: Person) {
  const { auth, close } = await connectClient(person);
  const entry = {
    name: `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`,
    value: JSON.stringify(auth.currentUser),
  };
  await close();
  return entry;
}

/** A blank page with storage of its own, on which `person` has signed in before. */
export async function newPhone(
  browser: Browser,
  person: Person | null,
  { phone, ...options }: PhoneOptions = {},
) {
  const localStorage = Object.entries({ showPanel: false, ...phone }).map(([name, value]) => ({
    name: DEV_PREFIX + name,
    value: JSON.stringify(value),
  }));
  if (person) localStorage.push(await savedSignIn(person));
  const storageState = { cookies: [], origins: [{ origin: PHONE.baseURL, localStorage }] };
  return (
    await browser.newContext({ ...PHONE, reducedMotion: 'reduce', storageState, ...options })
  ).newPage();
}

/** Quits the app first, so that its listeners do not go on slowing the emulator. */
export async function closePhone(page: Page) {
  const context = page.context();
  await Promise.allSettled(context.pages().map((open) => open.evaluate(() => globalThis.understudy?.quit())));
  await context.close();
}

/** Reads and drives the stand-in phone around the app. */
export const phoneOf = (page: Page) => ({
  get: <Name extends keyof PhoneState>(name: Name) =>
    page.evaluate((key: keyof PhoneState) => understudy.phoneState[key].get(), name) as Promise<
      PhoneState[Name]
    >,

  set: (change: Partial<PhoneState>) =>
    page.evaluate((values) => {
      for (const [key, value] of Object.entries(values))
        understudy.phoneState[key as keyof PhoneState].set(value as never);
    }, change),

  /** Waits for a notification whose title or body holds `text`, and taps it. */
  async tapNotification(text: string) {
    const shown = await page.waitForFunction(
      (wanted) =>
        understudy.phoneState.tray.get().find(({ title, body }) => `${title}\n${body}`.includes(wanted)),
      text,
    );
    await shown.evaluate((notification) => understudy.tapNotification(notification!));
  },

  /** All of the app's AsyncStorage, as one text. */
  plainStorage: () =>
    page.evaluate(
      (prefix) => JSON.stringify(Object.entries(localStorage).filter(([key]) => !key.startsWith(prefix))),
      DEV_PREFIX,
    ),

  /** In the open date picker, picks a date such as `2027-03-14`. */
  async pickDate(date: string) {
    const picker = page.getByRole('dialog').last();
    const day = picker.getByRole('button', { name: formatDate(date, 'EEEE d MMMM') });
    const heading = picker.getByRole('heading', { name: /^\w+ \d{4}$/ });
    for (let shown; (shown = await heading.innerText()) !== formatDate(date, 'MMMM yyyy');) {
      const name = Date.parse(`15 ${shown}`) < Date.parse(date) ? 'Next month' : 'Previous month';
      await picker.getByRole('button', { name }).click();
    }
    await day.click();
  },

  /** In the open time picker, picks a time such as `18:30`. */
  async pickTime(time: string) {
    const picker = page.getByRole('dialog').last();
    await picker.getByLabel('Time', { exact: true }).fill(time);
    await picker.getByRole('button', { name: 'Done' }).click();
  },
});
