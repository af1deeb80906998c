import * as z from 'zod/mini';
import type { StepRef } from '../../core/journey/liveDisplay';

/** What a tap on the display opens. */
export const ACTIVE_JOURNEY_LINK = 'tunnelwise://active';

const stepRefSchema = z.object({ journeyKey: z.string(), stepIndex: z.int() });

export function writeStepRef({ journeyKey, stepIndex }: StepRef): string {
  return JSON.stringify({ journeyKey, stepIndex });
}

/** The step that a native event's JSON names, or null for anything else. */
export function readStepRef(json: string): StepRef | null {
  try {
    return stepRefSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
