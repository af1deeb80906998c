import { button, cards, restartOffline } from './support/app';
import { expect, fault, test } from './support/test';

const AFTERNOON = new Date('2027-01-06T14:32:00Z');
const DELAYS = fault(9, 'Minor Delays', 'Signal failure at <b>Pimlico</b>');
const chip = (page) => button(page, /^Line status: /);

test('check 7, disruption warning: an icon on the option, the reason on the step', async ({
  page,
  feed,
}) => {
  const trip = '/planner?from=HUBBRX&to=940GZZLUOVL';
  await page.goto(trip);
  const undisturbed = await cards(page).first().getAttribute('aria-label');
  await expect.poll(() => feed.calls).toBe(1);
  await page.goto('/status');
  feed.faults = { victoria: DELAYS };
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('status-victoria')).toContainText('Minor delays');

  await page.goto(trip);
  const card = cards(page).first();
  await expect(card).toHaveAccessibleName(`${undisturbed}. Warning: Victoria line: Minor delays`);
  await expect(card.getByTestId('warning-icon')).toBeVisible();
  await card.click();
  await expect(page.getByText('Signal failure at <b>Pimlico</b>')).toBeVisible();

  await page.goto('/station?id=HUBBRX');
  await expect(page.getByTestId('status-victoria')).toContainText('Signal failure');
});

test('check 8, cached status: reopened offline, the banner has the earlier time', async ({
  page,
  feed,
}) => {
  await page.clock.install({ time: AFTERNOON });
  await page.goto('/');
  await expect(chip(page)).toHaveAccessibleName('Line status: Good service');

  await page.clock.setSystemTime(new Date('2027-01-06T15:10:00Z'));
  await restartOffline(page, '/');
  await button(page, 'Line status: Status from 14:32').click();
  await expect(page.getByText('Showing status from 14:32', { exact: true })).toBeVisible();
  await expect(page.getByText('Good service at 14:32')).toHaveCount(19);

  await page.clock.setSystemTime(new Date('2027-01-07T08:00:00Z'));
  await page.reload();
  await expect(page.getByText(/^Showing status from 14:32 on Wed,? 6 Jan$/)).toBeVisible();
  expect(feed.calls).toBe(1);
});

test('with nothing ever fetched, the status is unavailable', async ({ page }) => {
  await restartOffline(page, '/');
  await button(page, 'Line status: Status unavailable').click();
  await expect(page.getByText('Status unavailable offline')).toBeVisible();
});

for (const [text, faults] of Object.entries({
  '2 lines disrupted · 14:32': { dlr: DELAYS, central: fault(0, 'Special Service', 'Snow') },
  '1 line closed · 14:32': { 'waterloo-city': fault(20, 'Service Closed', 'Opens at 06:00') },
  'Status from 14:32': { jubilee: [] },
})) {
  test(`the chip can read "${text}"`, async ({ page, feed }) => {
    await page.clock.install({ time: AFTERNOON });
    feed.faults = faults;
    await page.goto('/');
    await expect(chip(page)).toHaveAccessibleName(`Line status: ${text}`);
  });
}

for (const [name, reply] of Object.entries({
  'a Wi-Fi sign-in page': { body: '<html>Sign in</html>' },
  'a refusal': { status: 429, body: 'Too many' },
  'an oversized reply': {
    body: `[{"id":"dlr","lineStatuses":[{"statusSeverity":10}]}]${' '.repeat(3e6)}`,
  },
})) {
  test(`${name} keeps the last status`, async ({ page, feed }) => {
    feed.faults = { dlr: DELAYS };
    await page.goto('/status');
    await expect(page.getByTestId('status-dlr')).toContainText('Minor delays');
    feed.reply = reply;
    await button(page, 'Refresh').click();
    await expect(page.getByText(/^Showing status from/)).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('status-dlr')).toContainText('Minor delays');
  });
}
