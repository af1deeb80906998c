import { AxeBuilder } from '@axe-core/playwright';
import { button, searchBox } from './support/app';
import { expect, fault, test } from './support/test';

const TRIP = 'from=HUBBRX&to=940GZZLUAGL';

/** Each link, and what to do once it is open. The order matters: some fill the later screens. */
const SCREENS = [
  ['/'],
  ['/', (page) => button(page, 'Home').click()],
  ['/planner'],
  [`/planner?${TRIP}`],
  [`/journey?${TRIP}`],
  [`/journey?${TRIP}`, (page) => button(page, 'Start').click()],
  ['/search?end=to', (page) => searchBox(page).fill('king')],
  ['/station?id=HUBKGX', (page) => button(page, 'Set as Home').click()],
  ['/status'],
  ['/recents'],
  ['/settings'],
  ['/about'],
  ['/nowhere'],
];

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 320, 568],
  ['light', 1180, 820],
  ['dark', 690, 829],
]) {
  test(`every screen passes axe, fits and has thumb-sized targets: ${colorScheme}, ${width} wide`, async ({
    page,
    feed,
  }) => {
    test.slow();
    feed.faults = {
      victoria: fault(9, 'Minor Delays', 'A faulty train'),
      northern: fault(2, 'Suspended', 'A strike'),
    };
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    for (const [link, use] of SCREENS) {
      await page.goto(link);
      await expect(page.getByRole('button').last()).toBeVisible();
      await use?.(page);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect.soft(serious.map(({ id, nodes }) => `${link} ${id} ${nodes[0].html}`)).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      const tooSmall = await page
        .locator('[role=button], [role=radio], [role=link]')
        .filter({ visible: true })
        .evaluateAll((targets) =>
          targets
            .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
            .map(({ outerHTML }) => outerHTML),
        );
      expect(tooSmall).toEqual([]);
    }
  });
}
