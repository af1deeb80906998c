import { addUserInteractionListener, createLiveActivity, type LiveActivity } from 'expo-widgets';
import * as z from 'zod/mini';
import type { LiveDisplay, LiveFrame, LiveOutcome } from '../../../core/journey/liveDisplay';
import { ACTIVE_JOURNEY_LINK, readStepRef, writeStepRef } from '../links';
import { activityLayout, type ActivityProps } from './activityLayout';

// iOS has no permission to query: starting fails like this when Live Activities are switched off.
const switchedOffSchema = z.object({ code: z.literal('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED') });

const activities = createLiveActivity('ActiveJourney', activityLayout);

/** Ending fails only for an activity that has already gone. */
async function endAll(running: LiveActivity<ActivityProps>[]): Promise<void> {
  await Promise.allSettled(running.map((activity) => activity.end('immediate')));
}

/** Reuses a running activity, because iOS starts none while the app is in the background. */
async function show(frame: LiveFrame): Promise<LiveOutcome> {
  const props = { ...frame, nextStepTarget: writeStepRef(frame) };
  const staleDate = new Date(frame.endsAt);
  try {
    const [current, ...leftOver] = activities.getInstances();
    if (current) await current.update(props, staleDate);
    else activities.start(props, ACTIVE_JOURNEY_LINK, staleDate);
    await endAll(leftOver);
    return 'shown';
  } catch (error) {
    if (switchedOffSchema.safeParse(error).success) return 'denied';
    console.warn(error);
    return 'unsupported';
  }
}

async function end(): Promise<void> {
  await endAll(activities.getInstances());
}

export const activityDisplay: LiveDisplay = {
  async start(frame) {
    // An activity lasts eight hours at most, so a new journey gets a new one.
    await end();
    return show(frame);
  },
  update: show,
  end,
  onNextStep(listener) {
    addUserInteractionListener(({ target }) => {
      const step = readStepRef(target);
      if (step) listener(step).catch(console.warn);
    });
  },
};
