import axios from 'axios';
import * as z from 'zod/mini';
import type { LineStatus, StatusSource } from '../../core/status/types';

const STATUS_URL = 'https://api.tfl.gov.uk/Line/Mode/tube,dlr,overground,elizabeth-line/Status';
const TIMEOUT_MS = 10_000;
const MAX_REPLY_SIZE = 2_000_000;

const statusSchema = z.object({
  statusSeverity: z.int(),
  statusSeverityDescription: z.nullish(z.string()),
  reason: z.nullish(z.string()),
});
// A malformed line is unknown as a whole, since the part that was dropped might be its fault.
const feedSchema = z.array(
  z.catch(z.nullable(z.object({ id: z.string(), lineStatuses: z.array(statusSchema) })), null),
);

function readFeed(text: string, lineIds: string[]): LineStatus[] {
  if (text.length > MAX_REPLY_SIZE) throw new Error('The status reply is too large');
  const fetchedAt = new Date().toISOString();
  const statuses = feedSchema.parse(JSON.parse(text)).flatMap((line) =>
    line && lineIds.includes(line.id)
      ? line.lineStatuses.map((status) => ({
          lineId: line.id,
          severity: status.statusSeverity,
          description: status.statusSeverityDescription?.trim() ?? '',
          reason: status.reason?.trim() || null,
          fetchedAt,
        }))
      : [],
  );
  if (statuses.length === 0) throw new Error('The status reply names none of our lines');
  return statuses;
}

export function tflStatusSource({
  lineIds,
  userAgent,
  url = STATUS_URL,
  timeoutMs = TIMEOUT_MS,
}: {
  lineIds: string[];
  /** Null in a browser, which sends its own. */
  userAgent: string | null;
  url?: string;
  timeoutMs?: number;
}): StatusSource {
  return {
    async fetch() {
      const download = new AbortController();
      const { data } = await axios.get<string>(url, {
        timeout: timeoutMs,
        responseType: 'text',
        // React Native would otherwise return the cookie that the feed's host sets.
        withCredentials: false,
        headers: { Accept: 'application/json', 'User-Agent': userAgent },
        signal: download.signal,
        // A phone's requests ignore `maxContentLength`.
        onDownloadProgress: ({ loaded }) => loaded > MAX_REPLY_SIZE && download.abort(),
      });
      return readFeed(data, lineIds);
    },
  };
}
