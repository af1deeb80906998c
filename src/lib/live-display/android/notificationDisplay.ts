import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import * as z from 'zod/mini';
import type { LiveDisplay, LiveFrame, LiveOutcome } from '../../../core/journey/liveDisplay';
import { ACTIVE_JOURNEY_LINK, readStepRef } from '../links';
import { JOURNEY_ID, postNotification, removeNotification } from './journeyNotification';

/** Names the action, and the background task that answers it. */
const NEXT_STEP = 'nextStep';

// A task gets Android's response as it is, with the data still a string.
const taskPressSchema = z.object({
  actionIdentifier: z.literal(NEXT_STEP),
  notification: z.object({ request: z.object({ content: z.object({ dataString: z.string() }) }) }),
});

async function show(
  frame: LiveFrame,
  permission: () => Promise<{ granted: boolean }>,
): Promise<LiveOutcome> {
  try {
    // The channel comes first, or Android 13 shows no prompt. At a lower importance, some phones
    // keep it off the lock screen.
    const channel = await Notifications.setNotificationChannelAsync(JOURNEY_ID, {
      name: frame.words.channel,
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    const { granted } = await permission();
    if (!granted || channel?.importance === AndroidImportance.NONE) {
      await removeNotification();
      return 'denied';
    }
    await Notifications.setNotificationCategoryAsync(JOURNEY_ID, [
      {
        identifier: NEXT_STEP,
        buttonTitle: frame.words.nextStep,
        options: { opensAppToForeground: false },
      },
    ]);
    await Notifications.registerTaskAsync(NEXT_STEP);
    await postNotification(frame);
    return 'shown';
  } catch (error) {
    console.warn(error);
    return 'unsupported';
  }
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notificationDisplay: LiveDisplay = {
  start: (frame) => show(frame, Notifications.requestPermissionsAsync),
  update: (frame) => show(frame, Notifications.getPermissionsAsync),
  end: removeNotification,
  onNextStep(listener) {
    async function press(json: string): Promise<void> {
      const step = readStepRef(json);
      if (step) await listener(step);
    }

    // The task hears a press unless the app is in front, and the listener whenever it is running.
    // So one press can arrive twice, naming the same step.
    defineTask(NEXT_STEP, async ({ data }) => {
      const response = taskPressSchema.safeParse(data).data;
      if (response) await press(response.notification.request.content.dataString);
    });
    Notifications.addNotificationResponseReceivedListener(({ actionIdentifier, notification }) => {
      const { identifier, content } = notification.request;
      if (identifier !== JOURNEY_ID) return;
      const answer =
        actionIdentifier === NEXT_STEP
          ? press(JSON.stringify(content.data))
          : openURL(ACTIVE_JOURNEY_LINK);
      answer.catch(console.warn);
    });
  },
};
