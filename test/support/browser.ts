import { test as base, expect, type Page, type Request } from '@playwright/test';
import { devServer, switchboard } from '../../dev/functions/server';
import { recordQuery } from '../../dev/functions/traffic';
import { addresses } from '../../dev/launcher/environment';
import { createCast, type Cast, type Person } from '../../dev/sample/cast';
import { codeIn } from '../../dev/switchboard/client';
import { DEFAULT_SWITCHES, type Switches } from '../../dev/switchboard/types';
import { ZONE } from './chromium';
import { closePhone, newPhone, type PhoneOptions } from './phone';
import { QUERY_LOGS } from './queryLogs';

export { checkScreen } from './checkScreen';
export { phoneOf } from './phone';
export { expect, ZONE };

/** The Admin SDK and the clock, on the project that the app and the functions use. */
export const server = devServer();

export const mailsTo = ({ email }: { email: string }) => switchboard.mails.list(email);
export const pushesTo = ({ uid }: Person) => switchboard.pushes.list(uid);

/** Waits for the `nth` code mailed to an address. */
export async function codeMailedTo(email: string, nth = 1) {
  const code = async () => (await mailsTo({ email })).map(codeIn).filter(Boolean)[nth - 1];
  await expect.poll(code).toBeDefined();
  return (await code())!;
}

/** Makes new requests to the backend fail or hang, as on Wi-Fi that reaches nothing. Resolves to the undo. */
export async function cutOff(page: Page, how: 'fail' | 'hang') {
  const backend = (url: URL) => url.origin !== addresses.origin('web');
  await page.context().route(backend, (route) => how === 'fail' && route.abort());
  return () => page.context().unroute(backend);
}

function recordQueries(request: Request) {
  if (!process.env.UNDERSTUDY_QUERY_LOG || !request.url().startsWith(addresses.origin('firestore'))) return;
  const body = request.postData() ?? '';
  const messages = body.startsWith('{') ? [body] : [...new URLSearchParams(body).values()];
  for (const message of messages.filter((text) => text.includes('"structuredQuery"'))) {
    const { addTarget, structuredAggregationQuery } = JSON.parse(message);
    recordQuery(structuredAggregationQuery ?? addTarget.query.structuredQuery, QUERY_LOGS.app);
  }
}

interface Fixtures {
  cast: Cast;
  /** Opens the app on a phone of its own, signed in as `person`. Any console error fails the test. */
  open(person?: Person | null, options?: PhoneOptions & { path?: string }): Promise<Page>;
  /** Console errors that this test provokes on purpose. */
  expectedErrors: RegExp[];
  /** The clock and the failure switches. Every test shares them, so this needs the tag `@alone`. */
  backend: { advance(ms: number): Promise<void>; set(change: Partial<Switches>): Promise<unknown> };
}

export const test = base.extend<Fixtures>({
  cast: ({ timezoneId }, use) => use(createCast(server, timezoneId)),

  // Chromium itself logs every refusal and every request made offline, and Firestore every lost connection.
  // eslint-disable-next-line no-empty-pattern
  expectedErrors: ({}, use) =>
    use([/^Failed to load resource: (?!.*status of (404|500))/, /Could not reach Cloud Firestore backend/]),

  async open({ browser, expectedErrors }, use, info) {
    const phones: Page[] = [];
    const errors: string[] = [];
    await use(async (person = null, { path = '/', phone, ...options } = {}) => {
      const { clockOffsetMs } = await switchboard.read();
      const page = await newPhone(browser, person, { phone: { clockOffsetMs, ...phone }, ...options });
      phones.push(page);
      page
        .context()
        .on('console', (message) => message.type() === 'error' && errors.push(message.text()))
        .on('weberror', (thrown) => errors.push(thrown.error().stack || thrown.error().message))
        .on('request', recordQueries);
      await page.goto(path);
      return page;
    });
    const unexpected = errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    if (info.errors.length > 0)
      await Promise.allSettled(
        phones.map((page, index) => page.screenshot({ path: info.outputPath(`phone-${index + 1}.png`) })),
      );
    await Promise.all(phones.map(closePhone));
    expect(unexpected, 'console errors').toEqual([]);
  },

  async backend({ browser }, use, { tags }) {
    expect(tags, 'a test that uses `backend` must be tagged @alone').toContain('@alone');
    await use({
      set: switchboard.set,
      async advance(ms) {
        const { clockOffsetMs } = await switchboard.advance(ms);
        for (const page of browser.contexts().flatMap((context) => context.pages())) {
          await page.evaluate((offset) => globalThis.understudy?.clock.setOffset(offset), clockOffsetMs);
        }
      },
    });
    await switchboard.set(DEFAULT_SWITCHES);
  },
});
