import { button, cards, go, pick, planTrip } from './support/app';
import { expect, STATUS_URL, test } from './support/test';

test('a tour of the app sends only the status request, and tiles for an open card', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  const outside = () => requests.map((one) => one.url()).filter((url) => !url.startsWith(baseURL));

  await page.goto('/');
  await button(page, 'Home').click();
  await go(button(page, 'Choose a station'));
  await pick(page, 'Angel');
  await go(button(page, 'Home'));
  await planTrip(page, 'Brixton', 'Epping');
  await go(cards(page).first());
  await go(button(page, 'Start'));
  await button(page, 'Next step').click();
  for (const name of [
    'End',
    'Recents',
    'Back',
    'Settings',
    /^About/,
    'Back',
    'Back',
    /^Line status/,
  ])
    await go(button(page, name));
  await button(page, 'Refresh').click();
  for (const name of ['Back', 'Find a station']) await go(button(page, name));
  expect(outside()).toEqual([STATUS_URL, STATUS_URL]);

  await pick(page, 'Morden');
  await expect.poll(() => outside().length).toBeGreaterThan(2);
  for (const url of outside().slice(2))
    expect(url).toMatch(/^https:\/\/tile\.openstreetmap\.org\/16\/\d+\/\d+\.png$/);

  // Every request to the outside, in full. The others fetch the app's own files.
  for (const request of requests) {
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
    const isOwn = request.url().startsWith(baseURL);
    const sent = JSON.stringify([request.url(), isOwn ? {} : await request.allHeaders()]);
    expect(sent).not.toMatch(/angel|brixton|epping|morden|HUB[A-Z]{3}|940GZZ|cookie/i);
  }
});
