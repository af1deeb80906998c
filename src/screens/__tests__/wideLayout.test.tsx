import { screen } from 'expo-router/testing-library';
import { boxOfStations } from '../../core/diagram/geometry';
import { DIAGRAM } from '../../data/diagramData';
import { launch, resetPhone, setWindow, showMap } from '../../testing/jest/app';
import { idOf } from '../../testing/plannedTrips';

const MAP = { width: 460, height: 700 };
const SIDE_BAR = 90;

beforeEach(resetPhone);

it('frames a route clear of a side status bar', async () => {
  const ends = [idOf('Ealing Broadway'), idOf('Epping')];
  setWindow(840, MAP.height);
  await launch(`/journey?from=${ends[0]}&to=${ends[1]}`, {
    insets: { top: 0, right: SIDE_BAR, bottom: 0, left: 0 },
  });
  expect(screen.getByText('Get off at Epping')).toBeVisible();
  const { minX, vbWidth, bbWidth } = (await showMap(MAP.width, MAP.height)).props;
  const onScreen = (x) => MAP.width / 2 + ((x - minX - vbWidth / 2) * bbWidth) / vbWidth;
  const { left, right } = boxOfStations(DIAGRAM, ends);
  expect(onScreen(left)).toBeGreaterThan(0);
  expect(onScreen(right)).toBeLessThan(MAP.width - SIDE_BAR);
  expect(onScreen(right) - onScreen(left)).toBeGreaterThan(300);
});
