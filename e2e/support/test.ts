import { test as base } from '@playwright/test';
import lines from '../../src/data/lines.json';

export { expect } from '@playwright/test';

export const STATUS_URL =
  'https://api.tfl.gov.uk/Line/Mode/tube,dlr,overground,elizabeth-line/Status';

const GOOD = { statusSeverity: 10, statusSeverityDescription: 'Good Service' };
const BLANK_TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>';

type Feed = {
  /** The statuses of each line that has no good service. */
  faults: Record<string, object[]>;
  /** Sent in place of the feed. */
  reply?: { status?: number; body: string };
  calls: number;
};

/** Answers the app's two outside calls from the test, and fails a test whose page throws. */
export const test = base.extend<{ feed: Feed }>({
  feed: [
    async ({ context }, provide) => {
      const feed: Feed = { faults: {}, calls: 0 };
      await context.route(STATUS_URL, (route) => {
        feed.calls++;
        const json = lines.map(({ id }) => ({ id, lineStatuses: feed.faults[id] ?? [GOOD] }));
        const headers = { 'Access-Control-Allow-Origin': '*' };
        return route.fulfill({ headers, ...(feed.reply ?? { json }) });
      });
      await context.route('https://tile.openstreetmap.org/**', (route) =>
        route.fulfill({ contentType: 'image/svg+xml', body: BLANK_TILE }),
      );
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(thrown.error().message));
      await provide(feed);
      base.expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export const fault = (
  statusSeverity: number,
  statusSeverityDescription: string,
  reason: string,
) => [{ statusSeverity, statusSeverityDescription, reason }];
