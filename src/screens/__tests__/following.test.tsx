import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createServices } from '../../lib/createServices';
import { liveDisplay } from '../../lib/live-display/liveDisplay';
import { launch, pass, press, resetPhone, returnToFront } from '../../testing/jest/app';
import {
  androidLockScreen,
  iosLockScreen,
  NATIVE_MODULES,
  phone,
  resetNativeDisplays,
} from '../../testing/jest/nativeDisplays';
import { RecordingDisplay } from '../../testing/RecordingDisplay';
import { StandInStatusSource } from '../../testing/statusSources';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { NATIVE_MODULES: modules } = jest.requireActual('../../testing/jest/nativeDisplays');
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => modules[name] ?? expo.requireNativeModule(name),
    requireOptionalNativeModule: (name) => modules[name] ?? expo.requireOptionalNativeModule(name),
  };
});

const JOURNEY = '/journey?from=HUBBRX&to=940GZZLUOVL';

function standIn() {
  const display = new RecordingDisplay();
  return {
    display,
    allow: (isAllowed) => (display.outcome = isAllowed ? 'shown' : 'denied'),
    timesAsked: () => display.calls.filter((call) => call === 'start').length,
    lockScreen: () =>
      [display.frame ?? []].flat().map((frame) => ({
        text: Object.values(frame).join('\n'),
        endsAt: frame.endsAt,
        pressNext: () => void display.pressNext(frame),
      })),
  };
}

const realAdapter = () => ({
  display: liveDisplay,
  allow: (isAllowed) => (phone.isAllowed = isAllowed),
  timesAsked: () => phone.timesAsked,
  lockScreen: Platform.OS === 'ios' ? iosLockScreen : androidLockScreen,
});

async function tapOnLockScreen(shown, options?) {
  await act(() => shown.pressNext(options));
  await pass(200);
}

async function start(display) {
  await launch(JOURNEY, { display });
  await press('Start');
  await pass(200);
}

beforeEach(async () => {
  await resetPhone();
  resetNativeDisplays();
  // Each test launches afresh, long after the bundle has loaded, which the task manager warns of.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  ['the stand-in', standIn],
  ["the phone's own adapter", realAdapter],
])('with %s', (_name, connect) => {
  it('check 9, active journey: the lock screen shows the line and a countdown, then ends', async () => {
    const { display, lockScreen } = connect();
    await start(display);
    expect(lockScreen()).toHaveLength(1);
    const [first] = lockScreen();
    expect(first.text).toMatch(/Victoria line[^]*Northbound[^]*Change at Stockwell/);
    expect(Math.ceil((first.endsAt - Date.now()) / 1000)).toBe(120);
    expect(screen.getByRole('timer')).toHaveTextContent(/^2 min 0 sto Stockwell/);

    await tapOnLockScreen(first);
    await tapOnLockScreen(first);
    expect(screen.getByText('Step 2 of 3')).toBeVisible();
    await press('Next step');
    await pass(200);
    expect(lockScreen().map(({ text }) => text)).toEqual([
      expect.stringMatching(/Northern line[^]*Platform 2[^]*Get off at Oval/),
    ]);

    await tapOnLockScreen(lockScreen()[0]);
    expect(lockScreen()).toEqual([]);
    expect(phone.alarms).toEqual([]);
    expect(screen.getByText('You have arrived at Oval')).toBeVisible();
  });

  it('asks at Start, never at launch, and follows in the app when refused', async () => {
    const { display, lockScreen, allow, timesAsked } = connect();
    allow(false);
    await launch(JOURNEY, { display });
    expect(timesAsked()).toBe(0);
    await press('Start');
    expect(timesAsked()).toBe(1);
    await press('Next step');
    expect(screen.getByText('Step 2 of 3')).toBeVisible();
    expect(screen.getByText(/allow notifications or Live Activities/)).toBeVisible();
    expect(lockScreen()).toEqual([]);

    allow(true);
    await returnToFront();
    await pass(200);
    expect(lockScreen()).toHaveLength(1);
    expect(screen.queryByText(/allow notifications/)).toBeNull();
  });

  it('survives a restart with one display, and End removes it', async () => {
    const { display, lockScreen } = connect();
    await start(display);
    await screen.unmount();
    await launch('/', { display });
    await press('Back to your journey to Oval');
    await pass(121_000);
    expect(screen.getByRole('timer')).toHaveTextContent(/^Arriving/);
    expect(lockScreen()).toHaveLength(1);
    await press('End');
    expect(lockScreen()).toEqual([]);
    expect(screen.queryByText(/Back to your journey/)).toBeNull();
  });

  it('ends a display left from an earlier journey', async () => {
    const { display, lockScreen } = connect();
    await start(display);
    await screen.unmount();
    await resetPhone();
    await launch('/', { display });
    expect(lockScreen()).toEqual([]);
  });

  it('takes Next step with no screen at all', async () => {
    const { display, lockScreen } = connect();
    await start(display);
    await screen.unmount();
    createServices(new StandInStatusSource(), display);
    await tapOnLockScreen(lockScreen()[0], { isAppRunning: false });
    expect(lockScreen()[0].text).toContain('Northern line');
  });
});

it('hands the end of the countdown to the system', async () => {
  await start(liveDisplay);
  const [shown] = phone.displays;
  if (Platform.OS === 'ios') {
    expect(shown).toMatchObject({ url: 'tunnelwise://active', staleAt: shown.props.endsAt });
  } else {
    expect(shown.request.content).toMatchObject({
      sticky: true,
      subtitle: expect.stringMatching(/^Arrives about \d\d:\d\d$/),
    });
    expect(phone.alarms).toMatchObject([
      { at: shown.endsAt, request: { content: { subtitle: 'Arriving' } } },
    ]);
  }
});

it('needs none of our own native code', async () => {
  const ours = NATIVE_MODULES.NotificationCountdown;
  delete NATIVE_MODULES.NotificationCountdown;
  await start(liveDisplay);
  NATIVE_MODULES.NotificationCountdown = ours;
  expect(realAdapter().lockScreen()[0].text).toContain('Victoria line');
  expect(phone.displays[0].endsAt).toBeUndefined();
});
