import * as z from 'zod/mini';
import type { Viewport } from '../diagram/types';

/** Raise it, with a tested migration, whenever a released record changes shape. */
export const FORMAT_VERSION = 1;

const MAX_RECENT_STATIONS = 10;

/** Each record is stored under a key of its own, so that damage to one spares the others. */
export type Records = {
  lastFromStationId: string | null;
  recentStationIds: string[];
  viewport: Viewport | null;
};

export type RecordName = keyof Records;

export const RECORD_SCHEMAS: { [Name in RecordName]: z.ZodMiniType<Records[Name]> } = {
  lastFromStationId: z.nullable(z.string()),
  viewport: z.nullable(
    z.object({ centre: z.object({ x: z.number(), y: z.number() }), zoom: z.number() }),
  ),
  // A damaged entry is dropped alone.
  recentStationIds: z.pipe(
    z.array(z.unknown()),
    z.transform((entries) => entries.filter((entry) => typeof entry === 'string')),
  ),
};

export const EMPTY_RECORDS: Records = {
  lastFromStationId: null,
  recentStationIds: [],
  viewport: null,
};

export function withRecentStation(stationIds: string[], stationId: string): string[] {
  return [stationId, ...stationIds.filter((id) => id !== stationId)].slice(0, MAX_RECENT_STATIONS);
}

/** Undefined where the text is not this record in a format that this release knows. */
export function decodeRecord<Name extends RecordName>(
  name: Name,
  text: string,
): Records[Name] | undefined {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });
  try {
    return RECORD_SCHEMAS[name].parse(envelope.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

export const encodeRecord = (value: Records[RecordName]): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });
