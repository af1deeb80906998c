import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import type { StationMapSource } from '../../core/streets/streetMap';
import { NETWORK } from '../../data/network';
import { translations } from '../../lib/i18n';
import { fixedStationMap, offlineStationMap } from '../../testing/stationMapSources';
import { StreetMap } from '../StreetMap';

async function show(source: StationMapSource) {
  await render(
    <I18nextProvider i18n={translations}>
      <StreetMap station={NETWORK.stations[0]} source={source} />
    </I18nextProvider>,
  );
  await act(async () =>
    screen.getByRole('img').props.onLayout({ nativeEvent: { layout: { width: 300 } } }),
  );
}

beforeEach(() => jest.useFakeTimers());

it('needs a connection when the source fails', async () => {
  await show(offlineStationMap);
  expect(screen.getByText('Map needs a connection')).toBeVisible();
});

it('credits the map, and gives up on tiles that never arrive', async () => {
  await show(fixedStationMap);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('Map needs a connection')).toBeVisible();
});

it('names the app, goes to no other page, and stays once its tiles have arrived', async () => {
  await show(fixedStationMap);
  const [{ props: view }] = screen.container.queryAll(({ props }) => props.userAgent);
  expect(view.userAgent).toMatch(/^Tunnelwise\//);
  expect(view.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(view.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
  await act(async () => view.onMessage({ nativeEvent: { data: 'loaded' } }));
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByRole('img')).toBeVisible();
});
