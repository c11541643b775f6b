import { expect, type Locator, type Page } from '@playwright/test';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const tap = (within: Within, name: string | RegExp) => button(within, name).click();

/** Taps a button of the topmost sheet or dialog. */
export const answer = (page: Page, name: string | RegExp) => tap(page.getByRole('dialog'), name);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export const sees = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const isOn = (page: Page, name: string | RegExp) =>
  expect(page.getByRole('heading', { level: 1, name })).toBeVisible();

export async function openGroup(page: Page, ...rows: (string | RegExp)[]) {
  await openTab(page, 'Groups');
  for (const name of [/\d members?/, ...rows]) await tap(page, name);
}

export async function signIn(page: Page, email: string, password: string) {
  await fill(page, { Email: email, Password: password });
  await tap(page, 'Sign in');
}
