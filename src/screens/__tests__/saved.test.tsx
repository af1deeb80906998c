import { fireEvent, screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { launch, press, resetPhone } from '../../testing/jest/app';

jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

beforeEach(resetPhone);

it('sets Work from a station card, plans to it, and clears it', async () => {
  await launch('/station?id=HUBBAN');
  await press('Set as Work');
  expect(screen.getByRole('button', { name: 'Saved as Work' })).toBeDisabled();
  await press('Close');
  await press('Work');
  expect(screen.getByRole('button', { name: 'From: Oxford Circus' })).toBeVisible();
  await press('Back');
  await press('Settings');
  await press('Clear Work');
  await press('Back');
  await press('Work');
  expect(screen.getByText('Set your Work station')).toBeVisible();
});

it("deletes a recent trip by a screen reader's action", async () => {
  await launch('/journey?from=HUBBRX&to=HUBBAN');
  await press('Back');
  await press('Recents');
  const row = screen.getByRole('button', { name: /^Brixton to Bank/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(screen.getByText('Your planned trips appear here')).toBeVisible();
});

it('keeps the status bar legible over the map and the band, in both themes', async () => {
  const style = () => jest.mocked(StatusBar).mock.lastCall[0].style;
  await launch('/');
  expect(style()).toBe('dark');
  await press('Settings');
  expect(style()).toBe('light');
  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await press('Back');
  expect(style()).toBe('light');
});

it('says what leaves the device, and whose data it is', async () => {
  await launch('/settings');
  await press(/^About/);
  expect(screen.getByText(/Nothing else is sent/)).toBeVisible();
  expect(screen.getByText('Powered by TfL Open Data')).toBeVisible();
  expect(screen.getByText(/^420 stations on 19 lines, as of \d+ \w+ 20\d\d/)).toBeVisible();
});
