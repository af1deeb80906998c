import * as z from 'zod/mini';
import type { Viewport } from '../diagram/types';
import type { ActiveJourney } from '../journey/activeJourney';
import type { RecentTrip } from '../places/recents';
import { PLACE_KINDS, type SavedPlace } from '../places/savedPlaces';
import type { LineStatus } from '../status/types';
import { stepSchema } from './stepSchema';

/** Raise it, with a tested migration, whenever a released record changes shape. */
const FORMAT_VERSION = 1;

export const THEMES = ['system', 'light', 'dark'] as const;

/** Each record is stored under a key of its own, so that damage to one spares the others. */
export type Records = {
  theme: (typeof THEMES)[number];
  lastFromStationId: string | null;
  lastToStationId: string | null;
  viewport: Viewport | null;
  savedPlaces: SavedPlace[];
  recentStationIds: string[];
  recentTrips: RecentTrip[];
  lineStatuses: LineStatus[];
  activeJourney: ActiveJourney | null;
};

export type RecordName = keyof Records;

export const EMPTY_RECORDS: Records = {
  theme: 'system',
  lastFromStationId: null,
  lastToStationId: null,
  viewport: null,
  savedPlaces: [],
  recentStationIds: [],
  recentTrips: [],
  lineStatuses: [],
  activeJourney: null,
};

const id = z.string();
const time = z.iso.datetime();

const SCHEMAS: { [Name in RecordName]: z.ZodMiniType<Records[Name]> } = {
  theme: z.enum(THEMES),
  lastFromStationId: z.nullable(id),
  lastToStationId: z.nullable(id),
  viewport: z.nullable(
    z.object({ centre: z.object({ x: z.number(), y: z.number() }), zoom: z.number() }),
  ),
  savedPlaces: z.array(z.object({ kind: z.enum(PLACE_KINDS), stationId: id, updatedAt: time })),
  recentStationIds: z.array(id),
  recentTrips: z.array(z.object({ id, fromStationId: id, toStationId: id, plannedAt: time })),
  lineStatuses: z.array(
    z.object({
      lineId: id,
      severity: z.int(),
      description: z.string(),
      reason: z.nullable(z.string()),
      fetchedAt: time,
    }),
  ),
  activeJourney: z.nullable(
    z
      .object({
        optionId: id,
        steps: z.array(stepSchema),
        stepIndex: z.int(),
        startedAt: time,
        stepStartedAt: time,
        state: z.enum(['running', 'finished']),
      })
      .check(z.refine(({ steps, stepIndex }) => stepIndex in steps)),
  ),
};

/** Lists whose entries stand alone. Part of a line's status could pass for a good service. */
const SALVAGEABLE: RecordName[] = ['savedPlaces', 'recentStationIds', 'recentTrips'];

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** As much of the text as is this record, in a format that this release knows. */
export function decodeRecord<Name extends RecordName>(
  name: Name,
  text: string,
): { value: Records[Name]; isWhole: boolean } {
  const schema = SCHEMAS[name];
  try {
    const { value } = envelopeSchema.parse(JSON.parse(text));
    const whole = schema.safeParse(value);
    if (whole.success) return { value: whole.data, isWhole: true };
    const entries = SALVAGEABLE.includes(name) && Array.isArray(value) ? value : [];
    const sound = entries.filter((entry) => schema.safeParse([entry]).success);
    return { value: schema.parse(sound), isWhole: false };
  } catch {
    return { value: EMPTY_RECORDS[name], isWhole: false };
  }
}

export const encodeRecord = (value: Records[RecordName]): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });
