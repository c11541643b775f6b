import type { Locator, Page } from '@playwright/test';
import { dateIn, DAY, instantOf, shiftDate } from '../../domain/time';
import { phoneOf, server, ZONE } from '../support/browser';
import { field, tap } from './steps';

/** The screen on top. Those beneath it stay in the page, hidden from screen readers. */
export const screenOf = (page: Page) => page.getByRole('main');
export const dialogOf = (page: Page) => page.getByRole('dialog').last();
export const cards = (page: Page, hasText = '') =>
  screenOf(page).getByTestId('class-card').filter({ hasText });
export const openCard = (page: Page, hasText = '') =>
  cards(page, hasText).getByRole('button').first().click();

/** Presses a button, then answers the question that it asks. */
export async function agreeTo(page: Page, name: string, answer = name) {
  await tap(page, name);
  await tap(dialogOf(page), answer);
}

/** What colour a person would call a card. */
export async function colourOf(card: Locator) {
  const [red, green, blue] = (
    await card.evaluate((node) => getComputedStyle(node.parentElement).backgroundColor)
  )
    .match(/\d+/g)
    .map(Number);
  if (red === green && green === blue) return 'neutral';
  return green > red ? 'green' : green - blue > 10 ? 'amber' : 'red';
}

export const dateAhead = async (days: number, zone = ZONE) =>
  shiftDate(dateIn(await server.now(), zone), days);

/** Fills the class form by its labels. `Date` is `2027-03-14`, and `Start time` is `18:30`. */
export async function fillClass(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    if (label === 'Group' || label === 'Format' || label === 'Level' || label === 'Day') {
      await page
        .getByRole('radiogroup', { name: label })
        .getByRole('radio', { name: value, exact: true })
        .click();
    } else if (label === 'Date' || label === 'Start time') {
      await tap(page, new RegExp(`^${label}:`));
      await phoneOf(page)[label === 'Date' ? 'pickDate' : 'pickTime'](value);
    } else await field(page, label).fill(value);
  }
}

/** From the Dashboard of someone with no saved class, fills in a yoga class two days out. */
export async function startRequest(page: Page, values: Record<string, string> = {}) {
  await tap(page, 'New request');
  await fillClass(page, {
    'Class title': 'Vinyasa Flow',
    Studio: 'Harbor Studio',
    Format: 'Yoga',
    Date: await dateAhead(2),
    'Start time': '18:00',
    ...values,
  });
}

export const stored = async (collection: string, name: string, value: string) =>
  (await server.db.collection(collection).where(name, '==', value).get()).docs.map((doc) => doc.data());

export const requestsBy = ({ uid }) => stored('requests', 'poster_id', uid);

export const alertKindsOf = async ({ uid }) =>
  (await stored('notifications', 'user_id', uid))
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'invite')
    .sort();

/** The next night, over a week away, that skips 02:30. One hemisphere or the other has one within a year. */
export async function nextSpringForward() {
  for (let at = (await server.now()) + 10 * DAY; ; at += DAY) {
    const date = dateIn(at, 'UTC');
    for (const [zone, city] of [
      ['America/New_York', 'New York'],
      ['Australia/Sydney', 'Sydney'],
    ])
      if (instantOf(date, '02:30', zone) === null) return { zone, city, date };
  }
}

/** By Intl, and so independent of the app's own arithmetic. */
export const clockIn = (at: number, timeZone: string) =>
  new Date(at).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' }).replace(/\s/, ' ');

/** Ana owns a group with Ben and Cleo in it. */
export async function team(cast, { cleo: cleoSettings = undefined, ...settings } = {}) {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana Ruiz', 'Ben Okafor', 'Cleo Park'].map((name) => cast.person(name)),
  );
  return { ana, ben, cleo, group: await cast.group(ana, [ben, [cleo, cleoSettings]], settings) };
}
