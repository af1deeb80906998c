import { button, searchBox } from './support/app';
import { expect, test } from './support/test';

test('check 9, active journey, in the app: it counts down, survives a restart and ends', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/journey?from=HUBBRX&to=940GZZLUOVL');
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText(/^(2 min 0|1 min \d+) sto Stockwell$/);
  await expect(page.getByText(/cannot show the journey on a lock screen/)).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('timer')).toHaveText('Arrivingat Stockwell');
  await button(page, 'Next step').click();

  await page.goto('/');
  await button(page, 'Back to your journey to Oval').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await expect(page.getByText('Go across the platform')).toBeVisible();
  await button(page, 'Next step').click();
  await button(page, 'Next step').click();
  await expect(page.getByRole('alert')).toHaveText('You have arrived at Oval');
  await button(page, 'Done').click();
  await expect(button(page, 'Plan a trip')).toBeVisible();
  await expect(button(page, /^Back to your journey/)).toBeHidden();
});

test('a new journey replaces the old, and End ends it', async ({ page }) => {
  for (const to of ['940GZZLUOVL', 'HUBBAN']) {
    await page.goto(`/journey?from=HUBBRX&to=${to}`);
    await button(page, 'Start').click();
    await button(page, 'Next step').click();
  }
  await page.goto('/');
  await button(page, 'Back to your journey to Bank').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await button(page, 'End').click();
  await page.goto('/active');
  await expect(page.getByRole('alert')).toContainText('No journey is under way');
});

test('a trip can be planned and followed by names and keys alone, without the map', async ({
  page,
}) => {
  const activate = (name: string | RegExp) => button(page, name).first().press('Enter');
  await page.goto('/');
  await activate('Plan a trip');
  for (const [end, typed] of Object.entries({ From: 'brix', To: 'pimlico' })) {
    await activate(new RegExp(`^${end}: `));
    await expect(searchBox(page)).toBeFocused();
    await page.keyboard.type(`${typed}\n`);
  }
  await activate(/^Fastest/);
  await activate('Start');
  await expect(button(page, 'Next step')).toBeVisible();
  const spoken = await page.getByRole('main').ariaSnapshot();
  expect(spoken).toMatch(/timer[^]*Victoria line[^]*Northbound train to[^]*Get off at Pimlico/);
  await activate('Next step');
  await expect(page.getByRole('alert')).toHaveText('You have arrived at Pimlico');
});

test('Next step brings the countdown back into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/journey?from=940GZZLUGHK&to=HUBCUT');
  await button(page, 'Start').click();
  await page.getByText(/cannot show the journey/).scrollIntoViewIfNeeded();
  await expect(page.getByRole('timer')).not.toBeInViewport();
  await button(page, 'Next step').click();
  await expect(page.getByRole('timer')).toContainText('to change trains');
  await expect(page.getByRole('timer')).toBeInViewport();
});
