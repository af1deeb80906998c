import {
  button,
  cards,
  field,
  go,
  openThenGoOffline,
  planTrip,
  searchBox,
  stationRow,
} from './support/app';
import { drag, drawing, mapMiddle, pinchOpen, viewport } from './support/map';
import { expect, test } from './support/test';

const SIZES = {
  phone: { width: 390, height: 844 },
  folded: { width: 344, height: 882 },
  unfolded: { width: 690, height: 829 },
  tablet: { width: 1180, height: 820 },
};

for (const [name, size] of Object.entries(SIZES)) {
  test.describe(name, () => {
    test.use({ viewport: size });

    test('check 1, offline planning: options with times and a map highlight', async ({ page }) => {
      await openThenGoOffline(page, '/');
      if (size.width < 600) await page.getByRole('button', { name: 'Plan a trip' }).click();
      await planTrip(page, 'Brixton', 'Angel');
      await expect(cards(page).first()).toHaveAccessibleName(/^Fastest.*\d+ min, 1 change/);
      expect([2, 3]).toContain(await cards(page).count());
      await cards(page).first().click();
      await expect(drawing(page).getByTestId('diagram-route')).toContainText('Angel');
    });

    test('check 2, search: listed before the key is released, prefixes first', async ({ page }) => {
      await page.goto('/');
      await page.getByRole('button', { name: 'Find a station' }).click();
      await searchBox(page).pressSequentially('ha');
      await page.keyboard.down('m');
      const names = await page.getByRole('button', { name: /, / }).allInnerTexts();
      await page.keyboard.up('m');
      expect(names[0]).toMatch(/^Hammersmith/);
      const isPrefix = names.map((text) => text.startsWith('Ham'));
      expect(isPrefix.indexOf(false)).toBe(isPrefix.lastIndexOf(true) + 1);

      await stationRow(page, 'Hammersmith').click();
      await expect(page.getByText('Zone 2')).toBeVisible();
      await expect(drawing(page).getByText('Hammersmith', { exact: true })).toBeInViewport();
    });

    test('check 11, fold continuity: the centre and zoom last, over a restart too', async ({
      page,
    }) => {
      await page.goto('/');
      const start = await viewport(page);
      await pinchOpen(page);
      await expect.poll(async () => (await viewport(page)).zoom).toBeGreaterThan(start.zoom * 1.3);
      const zoomed = await viewport(page);
      await drag(page, -120, 0);
      await expect.poll(async () => (await viewport(page)).x).toBeGreaterThan(zoomed.x + 20);
      const moved = await viewport(page);

      const unfolds = size.width < 600;
      await page.setViewportSize(unfolds ? SIZES.unfolded : SIZES.folded);
      await expect(field(page, 'From')).toBeVisible({ visible: unfolds });
      await expect.poll(() => viewport(page)).toEqual(moved);
      await page.reload();
      await expect.poll(() => viewport(page)).toEqual(moved);
    });
  });
}

test('the wheel and a double tap zoom, and the surface stays near the screen in size', async ({
  page,
}) => {
  await page.goto('/');
  const { x, y } = await mapMiddle(page);
  await viewport(page);
  await page.mouse.dblclick(x, y, { delay: 30 });
  await expect.poll(async () => (await viewport(page)).zoom).toBe(2);
  expect((await drawing(page).boundingBox())!.width).toBeLessThan(390 * 2);
  await page.mouse.wheel(0, 5000);
  await expect.poll(async () => (await viewport(page)).zoom).toBeLessThan(0.2);
});

test('a tap opens the station card, whose Route fills To', async ({ page, context }) => {
  await page.goto('/');
  await viewport(page);
  const { x, y } = await mapMiddle(page);
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('heading', { name: 'Oxford Circus' })).toBeVisible();
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
  const tile = page.getByRole('img', { name: 'Street map around Oxford Circus' }).locator('img');
  await expect(tile.first()).toHaveJSProperty('naturalWidth', 256);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await context.setOffline(true);
  await expect(page.getByText('Map needs a connection')).toBeVisible();
  await page.getByRole('button', { name: 'Route' }).click();
  await expect(field(page, 'To')).toHaveAccessibleName('To: Oxford Circus');
});

test('failed tiles leave the rest of the card', async ({ page }) => {
  await page.route('https://tile.openstreetmap.org/**', (route) => route.abort());
  await page.goto('/station?id=910GSHENFLD');
  await expect(page.getByText('Map needs a connection')).toBeVisible();
  await expect(page.getByText('Outside the fare zones')).toBeVisible();
});

test('a fold keeps the open journey, and the zoom chosen on its route', async ({ page }) => {
  await page.goto('/journey?from=HUBBRX&to=HUBKGX');
  await expect(page.getByText('Get off at King')).toBeVisible();
  await page.setViewportSize(SIZES.unfolded);
  await expect(page.getByText('Get off at King')).toBeVisible();
  await expect(drawing(page).getByTestId('diagram-route')).toContainText('Brixton');
  await expect.poll(async () => (await viewport(page)).zoom).toBeLessThan(1);
  const framed = await viewport(page);
  await pinchOpen(page);
  await expect.poll(async () => (await viewport(page)).zoom).toBeGreaterThan(framed.zoom * 1.3);
  const zoomed = await viewport(page);
  await page.setViewportSize(SIZES.folded);
  await expect(button(page, 'Recents')).toBeHidden();
  await page.setViewportSize(SIZES.unfolded);
  await expect(button(page, 'Recents')).toBeVisible();
  // Long enough for a glide back to the whole route to have ended.
  await page.waitForTimeout(800);
  expect(await viewport(page)).toEqual(zoomed);
});

test("an unfolded station card takes the panel's full width, and a rotation keeps it", async ({
  page,
}) => {
  await page.goto('/station?id=HUBBAN');
  const card = page.getByTestId('station-card');
  await expect(card).toContainText('Zone 1');
  for (const size of [SIZES.unfolded, { width: 829, height: 690 }]) {
    await page.setViewportSize(size);
    const width = Math.min(380, size.width / 2);
    await expect.poll(() => card.boundingBox()).toEqual({ x: 0, y: 0, width, height: size.height });
    await expect(drawing(page).getByText('Bank', { exact: true })).toBeInViewport();
  }
});

test('beside the panel, a route stays highlighted from its option to its end', async ({ page }) => {
  await page.setViewportSize(SIZES.tablet);
  await page.goto('/planner?from=HUBBRX&to=HUBKGX');
  const map = page.getByRole('img', { name: /^Diagram/ });
  await expect(map).toHaveAccessibleName(/journey highlighted/);
  const changes = await map.evaluateHandle((element) => {
    const seen = [];
    new MutationObserver(() => seen.push(element.ariaLabel)).observe(element, {
      attributeFilter: ['aria-label'],
    });
    return seen;
  });
  for (const target of [cards(page).first(), button(page, 'Start'), button(page, 'End')])
    await go(target);
  await expect.poll(() => changes.jsonValue()).toEqual([expect.stringContaining('Find a station')]);
});
