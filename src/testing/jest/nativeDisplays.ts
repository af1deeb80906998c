// Stand-ins for the native halves of expo-widgets, expo-notifications, expo-task-manager and our
// countdown module, written from their sources. The libraries' own JavaScript runs above them.

export const phone = {
  isAllowed: true,
  timesAsked: 0,
  /** Live Activities on iOS, and posted notifications on Android. */
  displays: [],
  /** Android notifications waiting for their time. */
  alarms: [],
  actions: [],
  tasks: new Set(),
};

const listeners = new Map();
const emitter = {
  __expo_module_name__: 'StandIn',
  addListener(event, listener) {
    // A new listener means a new launch, which the last one did not survive.
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  },
};
const emit = (event, body) => listeners.get(event)(body);
const remove = (isGone) => (phone.displays = phone.displays.filter((one) => !isGone(one)));

export function resetNativeDisplays() {
  Object.assign(phone, { isAllowed: true, timesAsked: 0, displays: [], alarms: [], actions: [] });
  phone.tasks.clear();
}

class LiveActivityFactory {
  getInstances = () => phone.displays;

  start(props, url, staleAt) {
    phone.timesAsked++;
    if (!phone.isAllowed)
      throw Object.assign(new Error('Off'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
    const activity = {
      url,
      update: async (json, at) => Object.assign(activity, { props: JSON.parse(json), staleAt: at }),
      end: async () => remove((one) => one === activity),
    };
    activity.update(props, staleAt);
    phone.displays.push(activity);
    return activity;
  }
}

const permission = async () => ({ granted: phone.isAllowed });

export const NATIVE_MODULES = {
  ExpoWidgets: { ...emitter, LiveActivityFactory },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: emitter,
  ExpoTaskManager: { ...emitter, EVENT_NAME: 'task', notifyTaskFinishedAsync: async () => {} },
  ExpoBackgroundNotificationTasksModule: {
    registerTaskAsync: async (name) => phone.tasks.add(name),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async (_id, channel) => channel },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (_id, actions) => (phone.actions = actions),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => (phone.timesAsked++, permission()),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, { data, ...rest }, trigger) {
      const request = { identifier, content: { ...rest, dataString: JSON.stringify(data) } };
      if (trigger.type === 'date') return phone.alarms.push({ request, at: trigger.timestamp });
      // Android posts a moment after the call has returned.
      setTimeout(() => {
        remove((one) => one.request.identifier === identifier);
        phone.displays.push({ request });
      }, 20);
    },
    cancelScheduledNotificationAsync: async () => (phone.alarms = []),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => phone.displays,
    dismissNotificationAsync: async (id) => remove((one) => one.request.identifier === id),
  },
  NotificationCountdown: {
    async countDown(tag, endsAt) {
      phone.displays.find(({ request }) => request.identifier === tag).endsAt = endsAt;
    },
  },
};

/** What iOS shows, and its "Next step". */
export const iosLockScreen = () =>
  phone.displays.map(({ props }) => ({
    text: [props.title, props.direction, props.platform, props.nextChange].join('\n'),
    endsAt: props.endsAt,
    pressNext: () => emit('onExpoWidgetsUserInteraction', { target: props.nextStepTarget }),
  }));

/** What Android shows. With the app in the background, a press reaches the task and the listener. */
export const androidLockScreen = () =>
  phone.displays.map(({ request, endsAt }) => ({
    text: [request.content.title, request.content.subtitle, request.content.body].join('\n'),
    endsAt,
    pressNext({ isAppRunning = true } = {}) {
      const data = { actionIdentifier: phone.actions[0].identifier, notification: { request } };
      for (const taskName of phone.tasks) emit('task', { data, executionInfo: { taskName } });
      if (isAppRunning) emit('onDidReceiveNotificationResponse', data);
    },
  }));
