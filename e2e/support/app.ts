import { expect, type Locator, type Page } from '@playwright/test';

export const field = (page: Page, end: 'From' | 'To') =>
  page.getByRole('button', { name: new RegExp(`^${end}: `) });

export const searchBox = (page: Page) => page.getByRole('textbox', { name: 'Station name' });

export const stationRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name.replace(/[()]/g, '\\$&')}, `) });

export const cards = (page: Page) => page.getByRole('button', { name: /, \d+ min, / });

/** Waits for the address too: the web router loses its place if a second tap outruns it. */
export async function go(target: Locator) {
  const page = target.page();
  const before = page.url();
  await target.click();
  await page.waitForURL(({ href }) => href !== before);
}

/** A phone has its fonts from the start, but a browser must fetch them first. */
export async function openThenGoOffline(page: Page, link: string) {
  await page.goto(link);
  await page.waitForFunction(
    () => [...document.fonts].filter(({ status }) => status === 'loaded').length >= 2,
  );
  await page.context().setOffline(true);
}

export async function choose(page: Page, end: 'From' | 'To', name: string) {
  await go(field(page, end));
  await pick(page, name);
  await expect(field(page, end)).toHaveAccessibleName(`${end}: ${name}`);
}

export async function planTrip(page: Page, from: string, to: string) {
  await choose(page, 'From', from);
  await choose(page, 'To', to);
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function pick(page: Page, name: string) {
  await searchBox(page).fill(name);
  await go(stationRow(page, name));
}

/** Reloads with no connection. The app's own files still load, as they would from a phone. */
export async function restartOffline(page: Page, link: string) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(link);
}
