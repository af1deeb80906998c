import { currentStepRef, stepEndsAt, type ActiveJourney } from '../core/journey/activeJourney';
import type { LiveFrame } from '../core/journey/liveDisplay';
import type { Lookup } from '../core/network/lookup';
import type { RideStep, Step } from '../core/planning/types';
import { lineName } from './phrases';
import { changeText, rideText } from './stepText';
import { clockTime } from './times';
import { t } from './translations';

const WALK_COLOUR = '#808080';

type Heading = Pick<LiveFrame, 'title' | 'direction' | 'platform' | 'colour'>;

function boarding(ride: RideStep, lookup: Lookup): Heading {
  const line = lookup.line(ride.lineId);
  const { train, platform } = rideText(ride, lookup);
  return { title: lineName(line), direction: train, platform, colour: line.colour };
}

function heading(step: Step, next: Step | undefined, lookup: Lookup): Heading {
  if (step.kind === 'ride') return boarding(step, lookup);
  // Someone changing is looking for the next train's signs.
  if (next?.kind === 'ride') return boarding(next, lookup);
  const direction = changeText(step, lookup).way;
  return { title: t('option.walk'), direction, platform: null, colour: WALK_COLOUR };
}

function nextChange(step: Step, next: Step | undefined, lookup: Lookup): string {
  if (step.kind === 'change') return changeText(step, lookup).title;
  if (next?.kind !== 'change') return rideText(step, lookup).getOff;
  if (next.fromStationId === next.toStationId) return changeText(next, lookup).title;
  return t('active.getOffAndWalk', {
    from: lookup.station(next.fromStationId).name,
    to: lookup.station(next.toStationId).name,
  });
}

/** The current step as the lock screen and the watch show it. */
export function liveFrame(journey: ActiveJourney, lookup: Lookup): LiveFrame {
  const step = journey.steps[journey.stepIndex];
  const next = journey.steps.at(journey.stepIndex + 1);
  const endsAt = stepEndsAt(journey);
  return {
    ...currentStepRef(journey),
    ...heading(step, next, lookup),
    nextChange: nextChange(step, next, lookup),
    arrival: t(`active.due.${step.kind}`, { time: clockTime(new Date(endsAt)) }),
    startsAt: Date.parse(journey.stepStartedAt),
    endsAt,
    words: {
      nextStep: t('active.next'),
      arriving: t('active.arriving'),
      channel: t('active.channel'),
    },
  };
}
