import { expect, test } from '@playwright/test';
import { cards, field, planTrip, searchBox } from './support/app';

test.beforeEach(async ({ page, context }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await context.setOffline(true);
});

test('check 1, offline planning: two or three options with times', async ({ page }) => {
  await planTrip(page, 'Brixton', 'Angel');
  await expect(cards(page).first()).toHaveAccessibleName(/^Fastest.*\d+ min, 1 change/);
  expect([2, 3]).toContain(await cards(page).count());
});

test('check 2, search: listed before the key is released, prefixes first', async ({ page }) => {
  await field(page, 'To').click();
  await searchBox(page).pressSequentially('ha');
  await page.keyboard.down('m');
  const names = await page.getByRole('button', { name: /, / }).allInnerTexts();
  await page.keyboard.up('m');
  expect(names[0]).toMatch(/^Hammersmith/);
  const isPrefix = names.map((name) => name.startsWith('Ham'));
  expect(isPrefix.indexOf(false)).toBe(isPrefix.lastIndexOf(true) + 1);
});

test('check 3, no change: a same-line trip has a No change option', async ({ page }) => {
  await planTrip(page, 'Brixton', 'Walthamstow Central');
  const card = cards(page).filter({ hasText: 'No change' });
  await expect(card).toContainText('0 changes');
});

test('check 4, same station: a message and no results', async ({ page }) => {
  await planTrip(page, 'Bank', 'Bank');
  await expect(page.getByRole('alert')).toHaveText('Choose two different stations');
  await expect(cards(page)).toHaveCount(0);
});

test('check 5, direction text: a compass word, and "towards" on the DLR', async ({ page }) => {
  await planTrip(page, 'Holborn', 'Cutty Sark');
  await cards(page).filter({ hasText: 'Central' }).filter({ hasText: 'DLR' }).first().click();
  await expect(page.getByText(/^Eastbound train to Epping/)).toBeVisible();
  await expect(page.getByText('Train towards Lewisham, heading east')).toBeVisible();
});
