import { cards, openThenGoOffline, planTrip } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openThenGoOffline(page, '/planner');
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
