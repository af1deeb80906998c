import { configure } from '@react-native-community/netinfo';
import { act, screen } from 'expo-router/testing-library';
import { launch, pass, press, resetPhone, returnToFront } from '../../testing/jest/app';
import { setConnected } from '../../testing/jest/netInfo';
import { StandInStatusSource, VICTORIA_DELAYS } from '../../testing/statusSources';

let source;
beforeEach(async () => {
  await resetPhone();
  source = new StandInStatusSource();
});
const chip = () => screen.getByRole('button', { name: /^Line status: / });

it('fetches on return to the front only after two minutes, and never polls', async () => {
  await launch('/', { source });
  await pass(110_000);
  await returnToFront();
  expect(chip()).toHaveAccessibleName('Line status: Good service');
  await pass(600_000);
  expect(source.calls).toBe(1);
  expect(chip()).toHaveAccessibleName(/^Line status: Status from \d\d:\d\d/);
  source.faults = [VICTORIA_DELAYS];
  await returnToFront();
  expect(source.calls).toBe(2);
  expect(await screen.findByText(/^1 line disrupted · \d\d:\d\d$/)).toBeVisible();
});

it('makes no call offline, and makes it once the connection is back', async () => {
  setConnected(false);
  await launch('/', { source });
  await press('Line status: Status unavailable');
  await press('Refresh');
  expect(screen.getByText('Status unavailable offline')).toBeVisible();
  expect(source.calls).toBe(0);
  await act(() => setConnected(true));
  expect(await screen.findAllByText('Good service')).toHaveLength(19);
  expect(source.calls).toBe(1);
});

it("turns off NetInfo's own polling", () => {
  expect(jest.mocked(configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('fetches on a pull, and keeps the last status when that fails', async () => {
  source.faults = [VICTORIA_DELAYS];
  await launch('/status', { source });
  await screen.findByText('Minor delays');
  Object.assign(source, { isFailing: true, delayMs: 5000 });
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
  await act(() => list.props.refreshControl.props.onRefresh());
  expect(await screen.findByText('Checking the lines…')).toBeVisible();
  await pass(5000);
  expect(await screen.findByText(/^Showing status from \d\d:\d\d$/)).toBeVisible();
  expect(screen.getByText(VICTORIA_DELAYS.reason)).toBeVisible();
  expect(screen.queryByText('Good service')).toBeNull();
});

it('check 7, disruption warning: on the option, and its reason on the step', async () => {
  source.faults = [VICTORIA_DELAYS];
  await launch('/planner?from=HUBBRX&to=940GZZLUOVL', { source });
  await press(/^Fastest.*Warning: Victoria line: Minor delays$/);
  expect(screen.getByText(/A faulty train at Pimlico/)).toBeVisible();
});
