import stations from '../src/data/stations.json';
import { button, cards, choose, field, go, pick, planTrip } from './support/app';
import { drawing, touchDrag } from './support/map';
import { expect, test } from './support/test';

const trips = (page) => page.getByRole('button', { name: /^\w+ to \w+/ });

async function back(page, times = 1) {
  for (let time = 0; time < times; time++) await go(button(page, 'Back'));
}

async function openTrip(page, from: string, to: string) {
  await go(button(page, 'Plan a trip'));
  await planTrip(page, from, to);
  await go(cards(page).first());
  await expect(button(page, 'Start')).toBeVisible();
  await back(page, 2);
}

async function setPlace(page, place: string, station: string) {
  await button(page, place).click();
  await expect(page.getByRole('dialog', { name: `Set your ${place} station` })).toBeVisible();
  await go(button(page, 'Choose a station'));
  await pick(page, station);
}

for (const [layout, width] of Object.entries({ phone: 390, tablet: 1180 })) {
  test(`check 6, Home shortcut: a prompt, then results, on a ${layout}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 820 });
    await page.goto('/');
    await setPlace(page, 'Home', 'Brixton');
    await go(button(page, 'Home'));
    await expect(field(page, 'To')).toHaveAccessibleName('To: Brixton');
    await expect(page.getByText(/^Oxford Circus is the station nearest/)).toBeVisible();
    await expect(cards(page).first()).toBeVisible();

    await choose(page, 'From', 'Angel');
    await expect(page.getByText(/is the station nearest/)).toBeHidden();
    await page.goto('/');
    await go(button(page, 'Home'));
    await expect(field(page, 'From')).toHaveAccessibleName('From: Angel');
    await expect(cards(page).first()).toBeVisible();
  });
}

test('a commuter gets there and back with one tap each way', async ({ page }) => {
  await page.goto('/');
  await setPlace(page, 'Home', 'Brixton');
  await setPlace(page, 'Work', 'Bank');
  for (const [place, from] of [
    ['Work', 'Brixton'],
    ['Home', 'Bank'],
    ['Home', 'Bank'],
    ['Work', 'Brixton'],
  ]) {
    await go(button(page, place));
    await expect(field(page, 'From')).toHaveAccessibleName(`From: ${from}`);
    await back(page);
  }
  await go(button(page, 'Settings'));
  await go(button(page, 'Work: Bank. Change'));
  await pick(page, 'Angel');
  await button(page, 'Clear Home').click();
  await page.reload();
  await expect(button(page, 'Work: Angel. Change')).toBeVisible();
  await expect(button(page, 'Home: Not set. Change')).toBeVisible();
});

test('check 10, recents: three trips, one swiped away, two after a restart', async ({ page }) => {
  await page.goto('/');
  await openTrip(page, 'Brixton', 'Angel');
  await openTrip(page, 'Bank', 'Oval');
  await openTrip(page, 'Epping', 'Morden');
  await go(button(page, 'Recents'));
  await expect(trips(page)).toHaveText([/^Epping/, /^Bank/, /^Brixton/]);
  await touchDrag(page, trips(page).nth(1), -160);
  await expect(trips(page)).toHaveText([/^Epping/, /^Brixton/]);
  await page.reload();
  await expect(trips(page)).toHaveText([/^Epping/, /^Brixton/]);

  await go(trips(page).last());
  await go(cards(page).first());
  await back(page, 2);
  await expect(trips(page)).toHaveText([/^Brixton/, /^Epping/]);
});

test('a short swipe keeps a trip, and Clear all asks first', async ({ page }) => {
  await page.goto('/');
  await openTrip(page, 'Brixton', 'Angel');
  await go(button(page, 'Recents'));
  await touchDrag(page, trips(page), -30);
  await button(page, 'Clear all').click();
  await button(page, 'Cancel').click();
  await expect(trips(page)).toHaveCount(1);
  await button(page, 'Clear all').click();
  await button(page, 'Clear trips').click();
  await page.reload();
  await expect(page.getByText('Your planned trips appear here')).toBeVisible();
});

test('check 12, dark theme: a dark map with legible labels, after a restart too', async ({
  page,
}) => {
  const luminance = async (shape) => {
    const fill = await shape.evaluate((element) => getComputedStyle(element).fill);
    const levels = fill.match(/\d+/g).map((level) => ((level / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * levels[0] + 0.7152 * levels[1] + 0.0722 * levels[2];
  };
  const zoneOne = drawing(page).locator('path[d$="Z"]').last();
  await page.goto('/');
  expect(await luminance(zoneOne)).toBeGreaterThan(0.8);
  await go(button(page, 'Settings'));
  await page.getByRole('radio', { name: 'Dark' }).click();
  await back(page);
  for (const restart of [() => {}, () => page.reload()]) {
    await restart();
    const ground = await luminance(zoneOne);
    const label = await luminance(drawing(page).getByText('Pimlico'));
    expect(ground).toBeLessThan(0.02);
    expect((label + 0.05) / (ground + 0.05)).toBeGreaterThan(7);
  }
});

test('a long list of recents shows them all, and keeps its place when one goes', async ({
  page,
}) => {
  for (const { id } of stations.slice(0, 14)) {
    await page.goto(`/journey?from=HUBWAT&to=${id}`);
    await expect(button(page, 'Start')).toBeVisible();
  }
  await page.goto('/recents');
  await expect(trips(page)).toHaveCount(14);
  await button(page, 'Clear all').scrollIntoViewIfNeeded();
  await touchDrag(page, trips(page).last(), -160);
  await expect(trips(page)).toHaveCount(13);
  await expect(button(page, 'Clear all')).toBeInViewport();
});
