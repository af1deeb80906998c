import { cards, choose, field, go, planTrip, searchBox, stationRow } from './support/app';
import { expect, test } from './support/test';

test('From defaults to the last origin, and recent stations survive a restart', async ({
  page,
}) => {
  await page.goto('/planner');
  await planTrip(page, 'Brixton', 'Angel');
  await page.goto('/planner');
  await expect(field(page, 'From')).toHaveAccessibleName('From: Brixton');
  await expect(field(page, 'To')).toHaveAccessibleName('To: Choose a station');
  await go(field(page, 'To'));
  await expect(page.getByRole('button', { name: /, / })).toHaveText([/^Angel/, /^Brixton/]);
});

test('swap exchanges the ends, a blank one too', async ({ page }) => {
  await page.goto('/planner');
  await choose(page, 'From', 'Brixton');
  const swap = page.getByRole('button', { name: 'Swap From and To' });
  await swap.click();
  await expect(field(page, 'From')).toHaveAccessibleName('From: Choose a station');
  await expect(field(page, 'To')).toHaveAccessibleName('To: Brixton');
  await choose(page, 'From', 'Angel');
  await swap.click();
  await go(cards(page).first());
  await expect(page.getByRole('heading', { name: 'Brixton to Angel' })).toBeVisible();
});

test('Back returns to the same results from a journey and from Search', async ({ page }) => {
  await page.goto('/planner');
  await planTrip(page, 'Brixton', 'Angel');
  await go(cards(page).first());
  await expect(page.getByText('Get off at Angel')).toBeVisible();
  await page.goBack();
  await go(field(page, 'To'));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(field(page, 'To')).toHaveAccessibleName('To: Angel');
  await expect(cards(page).first()).toBeVisible();
});

test('a linked journey shows its stops on a tap, and goes back to the map', async ({ page }) => {
  await page.goto('/journey?from=HUBBRX&to=HUBKGX');
  await expect(page.getByText('Get off at King')).toBeVisible();
  const stop = page
    .getByRole('main')
    .locator('div', { hasText: /^Pimlico$/ })
    .last();
  await expect(stop).toBeHidden();
  await page.getByRole('button', { name: /Show the stops in between/ }).click();
  await expect(stop).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Find a station' })).toBeVisible();
});

test('search says when nothing matches, and Enter takes the first match', async ({ page }) => {
  await page.goto('/planner');
  await go(field(page, 'To'));
  await searchBox(page).fill('zzz');
  await expect(page.getByRole('alert')).toHaveText('No station found');
  await searchBox(page).fill('kings cross');
  await searchBox(page).press('Enter');
  await expect(field(page, 'To')).toHaveAccessibleName("To: King's Cross St Pancras");
});

for (const link of [
  '/planner?from=nowhere&to=HUBBAN',
  '/journey?from=HUBBAN&to=<b>',
  '/station?id=x',
  '/nowhere',
  '/_sitemap',
]) {
  test(`the bad link ${link} gets a clear message`, async ({ page }) => {
    await page.goto(link);
    await expect(page.getByRole('alert')).toContainText('That link');
  });
}

test('a damaged record is reported and costs no other', async ({ page }) => {
  await page.goto('/planner');
  await planTrip(page, 'Brixton', 'Angel');
  await page.evaluate(() => localStorage.setItem('tunnelwise.lastFromStationId', '{"vers'));
  await page.goto('/planner');
  await expect(page.getByRole('alert')).toContainText('set aside');
  await go(field(page, 'To'));
  await expect(stationRow(page, 'Angel')).toBeVisible();
});
