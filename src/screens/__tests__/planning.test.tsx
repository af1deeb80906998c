import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

const press = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);

async function choose(end: 'From' | 'To', station: string) {
  await press(new RegExp(`^${end}: `));
  await fireEvent.changeText(await screen.findByLabelText('Station name'), station);
  await press(new RegExp(`^${station}, `));
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await AsyncStorage.clear();
});

it('plans a trip, shows its steps and stops, and goes back', async () => {
  await renderRouter('./app', { initialUrl: '/planner' });
  await choose('From', 'Brixton');
  await choose('To', 'Oval');
  await press(/^Fastest/);
  expect(await screen.findByText('Northbound train to Walthamstow Central')).toBeVisible();
  expect(screen.getByText('Go across the platform')).toBeVisible();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'To: Oval' })).toBeVisible();
});

it('starts from the last origin, and asks for two different stations', async () => {
  await AsyncStorage.setItem('tunnelwise.lastFromStationId', '{"version":1,"value":"HUBBAN"}');
  await renderRouter('./app', { initialUrl: '/planner' });
  await screen.findByRole('button', { name: 'From: Bank' });
  await choose('To', 'Bank');
  expect(await screen.findByText('Choose two different stations')).toBeVisible();
});

it('shows a failed save', async () => {
  await renderRouter('./app', { initialUrl: '/planner' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  await choose('To', 'Bank');
  expect(await screen.findByText(/could not be saved/)).toBeVisible();
});

it('explains a link to an unknown station', async () => {
  await renderRouter('./app', { initialUrl: '/journey?from=nowhere&to=HUBBAN' });
  expect(await screen.findByText(/does not know/)).toBeVisible();
});

it('finds a station from the map and routes to it', async () => {
  await renderRouter('./app');
  const map = await screen.findByRole('img', { name: /^Diagram/ });
  await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  expect(screen.getByTestId('diagram', { includeHiddenElements: true })).toBeOnTheScreen();
  await press('Find a station');
  await fireEvent.changeText(await screen.findByLabelText('Station name'), 'archway');
  await press(/^Archway, /);
  expect(await screen.findByText('Zones 2 and 3')).toBeVisible();
  await press('Route');
  expect(await screen.findByRole('button', { name: 'To: Archway' })).toBeVisible();
});
