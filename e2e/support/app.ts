import { expect, type Page } from '@playwright/test';

export const field = (page: Page, end: 'From' | 'To') =>
  page.getByRole('button', { name: new RegExp(`^${end}: `) });

export const searchBox = (page: Page) => page.getByRole('textbox', { name: 'Station name' });

export const stationRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name.replace(/[()]/g, '\\$&')}, `) });

export const cards = (page: Page) => page.getByRole('button', { name: /, \d+ min, / });

export async function choose(page: Page, end: 'From' | 'To', name: string) {
  await field(page, end).click();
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
  await stationRow(page, name).click();
}

/** Reloads with no connection. The app's own files still load, as they would from a phone. */
export async function restartOffline(page: Page, link: string) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(link);
}
