import { requireOptionalNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import type { LiveFrame } from '../../../core/journey/liveDisplay';
import { ACTIVE_JOURNEY_LINK } from '../links';

/** Names the one notification, and also its channel and its set of actions. */
export const JOURNEY_ID = 'activeJourney';

const POLL_MS = 50;
const MOST_POLLS = 40;

type CountdownModule = { countDown(tag: string, endsAt: number, link: string): Promise<void> };

function schedule(
  frame: LiveFrame,
  timing: string,
  postId: string,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  const { journeyKey, stepIndex, direction, platform } = frame;
  return Notifications.scheduleNotificationAsync({
    identifier: JOURNEY_ID,
    trigger,
    content: {
      title: frame.title,
      subtitle: timing,
      body: [platform ? `${platform} · ${direction}` : direction, frame.nextChange].join('\n'),
      data: { journeyKey, stepIndex, postId },
      categoryIdentifier: JOURNEY_ID,
      color: frame.colour,
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
  });
}

/** Scheduling resolves before Android posts, and a late post would undo whatever came next. */
async function untilPosted(postId: string): Promise<void> {
  for (let poll = 0; poll < MOST_POLLS; poll++) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    if (presented.some(({ request }) => request.content.data?.postId === postId)) return;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  throw new Error('Android did not post the notification');
}

export async function postNotification(frame: LiveFrame): Promise<void> {
  const { arrival, endsAt, words } = frame;
  const postId = Math.random().toString(36);
  const isArriving = Date.now() >= endsAt;

  await Notifications.cancelScheduledNotificationAsync(JOURNEY_ID);
  await schedule(frame, isArriving ? words.arriving : arrival, postId, { channelId: JOURNEY_ID });
  await untilPosted(postId);
  if (isArriving) return;

  // From modules/notification-countdown. Without it, the arrival time stands alone.
  const countdown = requireOptionalNativeModule<CountdownModule>('NotificationCountdown');
  await countdown?.countDown(JOURNEY_ID, endsAt, ACTIVE_JOURNEY_LINK).catch(console.warn);
  // Android's countdown runs on below zero, so an alarm replaces the notification at that time.
  await schedule(frame, words.arriving, postId, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: endsAt,
    channelId: JOURNEY_ID,
  });
}

export async function removeNotification(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(JOURNEY_ID);
  await Notifications.dismissNotificationAsync(JOURNEY_ID);
}
