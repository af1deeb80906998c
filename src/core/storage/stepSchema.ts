import * as z from 'zod/mini';
import { CHANGE_KINDS, COMPASS } from '../network/types';
import type { Step } from '../planning/types';

const id = z.string();
const ids = z.array(id);
const train = { lineId: id, headsignStationId: id, viaStationId: z.nullable(id) };
const stretch = { fromStationId: id, toStationId: id, minutes: z.number() };

/** An active journey stores its steps, so a change to `Step` is a change of stored format. */
export const stepSchema: z.ZodMiniType<Step> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ride'),
    ...train,
    ...stretch,
    branchId: id,
    direction: z.enum(COMPASS),
    platformLabel: z.nullable(z.string()),
    stops: z.int(),
    stopStationIds: ids,
    pathStationIds: ids,
    otherTrains: z.array(z.object(train)),
    trainsPerHour: z.number(),
    stopsVary: z.boolean(),
    someSkip: z.boolean(),
    buildingLineIds: ids,
  }),
  z.object({
    kind: z.literal('change'),
    ...stretch,
    fromLineId: z.nullable(id),
    toLineId: z.nullable(id),
    changeKind: z.enum(CHANGE_KINDS),
    walkMinutes: z.number(),
  }),
]);
