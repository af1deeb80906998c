import type { Lookup } from '../network/lookup';
import type { JourneyOption, Step } from '../planning/types';
import type { StepRef } from './liveDisplay';

/** A journey being followed. Idle is the absence of one. Times are ISO strings. */
export type ActiveJourney = {
  optionId: string;
  /** Kept whole, so that new network data cannot change a journey under way. */
  steps: Step[];
  stepIndex: number;
  startedAt: string;
  stepStartedAt: string;
  state: 'running' | 'finished';
};

export function started({ id, steps }: JourneyOption, now: number): ActiveJourney {
  const startedAt = new Date(now).toISOString();
  return {
    optionId: id,
    steps,
    stepIndex: 0,
    startedAt,
    stepStartedAt: startedAt,
    state: 'running',
  };
}

export function currentStepRef({ optionId, startedAt, stepIndex }: ActiveJourney): StepRef {
  return { journeyKey: `${optionId} ${startedAt}`, stepIndex };
}

/** Moves on from `done`. A tap that names any other step is late or repeated, and changes nothing. */
export function advanced(journey: ActiveJourney, done: StepRef, now: number): ActiveJourney {
  const { journeyKey, stepIndex } = currentStepRef(journey);
  if (done.journeyKey !== journeyKey || done.stepIndex !== stepIndex) return journey;
  if (stepIndex === journey.steps.length - 1) return { ...journey, state: 'finished' };
  return { ...journey, stepIndex: stepIndex + 1, stepStartedAt: new Date(now).toISOString() };
}

export function stepEndsAt({ steps, stepIndex, stepStartedAt }: ActiveJourney): number {
  return Date.parse(stepStartedAt) + steps[stepIndex].minutes * 60_000;
}

export function secondsLeft(journey: ActiveJourney, now: number): number {
  return Math.max(0, Math.ceil((stepEndsAt(journey) - now) / 1000));
}

function isOnNetwork(step: Step, { findStation, lines }: Lookup): boolean {
  const trains = step.kind === 'ride' ? [step, ...step.otherTrains] : [];
  const stationIds = [
    step.fromStationId,
    step.toStationId,
    ...(step.kind === 'ride' ? [...step.pathStationIds, ...step.stopStationIds] : []),
    ...trains.flatMap((train) => [train.headsignStationId, train.viaStationId]),
  ];
  const lineIds = [
    ...(step.kind === 'ride' ? step.buildingLineIds : [step.fromLineId, step.toLineId]),
    ...trains.map((train) => train.lineId),
  ];
  return (
    stationIds.every((id) => id === null || findStation(id)) &&
    lineIds.every((id) => id === null || lines.some((line) => line.id === id))
  );
}

/** Null for a stored journey that names a station or a line which this network lacks. */
export function followable(journey: ActiveJourney | null, lookup: Lookup): ActiveJourney | null {
  return journey?.steps.every((step) => isOnNetwork(step, lookup)) ? journey : null;
}
