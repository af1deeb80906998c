import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { choose, launch, press, resetPhone, showMap } from '../../testing/jest/app';

beforeEach(resetPhone);

it('plans a trip, shows its steps and stops, and goes back', async () => {
  await launch('/planner');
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
  await launch('/planner');
  await screen.findByRole('button', { name: 'From: Bank' });
  await choose('To', 'Bank');
  expect(await screen.findByText('Choose two different stations')).toBeVisible();
});

it('shows a failed save', async () => {
  await launch('/planner');
  await screen.findByText('Plan a trip');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  await choose('To', 'Bank');
  expect(await screen.findByText(/could not be saved/)).toBeVisible();
});

it('explains a link to an unknown station', async () => {
  await launch('/journey?from=nowhere&to=HUBBAN');
  expect(await screen.findByText(/does not know/)).toBeVisible();
});

it('finds a station from the map and routes to it', async () => {
  await launch('/');
  expect(await showMap(390, 800)).toBeOnTheScreen();
  await press('Find a station');
  await fireEvent.changeText(await screen.findByLabelText('Station name'), 'archway');
  await press(/^Archway, /);
  expect(await screen.findByText('Zones 2 and 3')).toBeVisible();
  await press('Route');
  expect(await screen.findByRole('button', { name: 'To: Archway' })).toBeVisible();
});
