import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { boxOfStations } from '../../../core/diagram/geometry';
import type { Viewport } from '../../../core/diagram/types';
import { DIAGRAM } from '../../../data/diagramData';
import { LOOKUP as lookup } from '../../../data/directory';
import { translations } from '../../../lib/i18n';
import { DiagramView } from '../DiagramView';

// Gesture Handler asks for the UI thread's runtime as it loads, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

const OXFORD_CIRCUS = lookup.station('940GZZLUOXC');
const START: Viewport = { centre: { x: OXFORD_CIRCUS.mapX, y: OXFORD_CIRCUS.mapY }, zoom: 1 };
const onRender = jest.fn();
const onSettle = jest.fn<void, [Viewport]>();
const onStationPress = jest.fn();

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const resize = (width: number, height: number) =>
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width, height } } });

async function showMap(props: Partial<ComponentProps<typeof DiagramView>> = {}) {
  await render(
    <I18nextProvider i18n={translations}>
      <GestureHandlerRootView>
        <Profiler id="map" onRender={onRender}>
          <DiagramView
            diagram={DIAGRAM}
            lookup={lookup}
            scene={{}}
            initialViewport={START}
            focus={null}
            onSettle={onSettle}
            onStationPress={onStationPress}
            {...props}
          />
        </Profiler>
      </GestureHandlerRootView>
    </I18nextProvider>,
  );
  await resize(400, 800);
  await pass(100);
  onRender.mockClear();
}

function surface() {
  const { minX, minY, vbWidth, vbHeight, bbWidth } = screen.getByTestId(/^diagram(-moving)?$/, {
    includeHiddenElements: true,
  }).props;
  const centre = { x: minX + vbWidth / 2, y: minY + vbHeight / 2 };
  return { viewport: { centre, zoom: bbWidth / vbWidth }, width: bbWidth };
}

/** Drags west by 2 points a frame, and returns the way to let go. */
async function drag(frames: number) {
  const pan = createGestureController('diagram-pan');
  await act(() => pan.begin());
  await act(() => pan.activate({ translationX: 0 }));
  for (let frame = 1; frame <= frames; frame++) {
    await act(() => pan.update({ translationX: -2 * frame }));
    await pass(17);
  }
  return async (velocityX: number, waitMs = 1000) => {
    await act(() => pan.end({ velocityX, velocityY: 0 }));
    await pass(waitMs);
  };
}

/** A touch begins the pan too, which fails when the finger lifts without moving. */
async function tap(x: number, y: number) {
  const pan = createGestureController('diagram-pan');
  const single = createGestureController('diagram-tap');
  await act(() => {
    pan.begin();
    single.begin({ x, y });
    pan.fail();
    single.activate({ x, y });
    single.end({ x, y });
  });
  await pass(50);
}

const east = (points: number): Viewport => ({
  ...START,
  centre: { ...START.centre, x: START.centre.x + points },
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('renders nothing during a short pan, and redraws where it ends', async () => {
  await showMap();
  const release = await drag(50);
  expect(onRender).not.toHaveBeenCalled();
  await release(0);
  expect(surface().viewport).toEqual(east(100));
  expect(onSettle.mock.calls).toEqual([[east(100)]]);
});

it('redraws a long pan only as it nears the edge of what is drawn', async () => {
  await showMap();
  await drag(150);
  expect(onRender).toHaveBeenCalledTimes(2);
  expect(surface().viewport.centre.x).toBeGreaterThan(east(250).centre.x);
  expect(onSettle).not.toHaveBeenCalled();
});

it('coasts after a flick', async () => {
  await showMap();
  const release = await drag(10);
  await release(-800);
  expect(onSettle.mock.calls).toEqual([[east(220)]]);
});

it('stays put when the finger rests before it lifts', async () => {
  await showMap();
  const release = await drag(10);
  await pass(300);
  await release(-800);
  expect(onSettle.mock.calls).toEqual([[east(20)]]);
});

it('stops coasting at a touch, which opens no station', async () => {
  await showMap();
  const release = await drag(1);
  await release(-300, 50);
  await tap(200, 400);
  await pass(1000);
  expect(onSettle).toHaveBeenCalledTimes(1);
  expect(surface().viewport.centre.x).toBeLessThan(east(22).centre.x);
  expect(onStationPress).not.toHaveBeenCalled();
});

it('opens the station near a tap', async () => {
  await showMap();
  await tap(190, 400);
  expect(onStationPress.mock.calls).toEqual([[OXFORD_CIRCUS.id]]);
});

it('is sharp after a pinch, on a surface of the same size', async () => {
  await showMap();
  const { width } = surface();
  const pinch = createGestureController('diagram-pinch');
  await act(() => {
    pinch.begin();
    pinch.activate();
    pinch.update({ scale: 2, focalX: 200, focalY: 400 });
    pinch.end();
  });
  await pass(50);
  expect(surface()).toEqual({ viewport: { ...START, zoom: 2 }, width });
});

it('keeps its centre and zoom when its size changes', async () => {
  await showMap();
  await resize(900, 600);
  expect(surface().viewport).toEqual(START);
});

it('comes back from an empty corner', async () => {
  const { right, top } = DIAGRAM.bounds;
  await showMap({ initialViewport: { centre: { x: right, y: top }, zoom: 3 } });
  const release = await drag(1);
  await release(0);
  await pass(1000);
  const [[{ centre }]] = onSettle.mock.calls;
  expect(DIAGRAM.markers.map(({ from }) => from)).toContainEqual([centre.x, centre.y]);
});

it('brings a focus to the middle of what the insets leave clear', async () => {
  const box = boxOfStations(DIAGRAM, ['HUBBRX']);
  await showMap({ focus: { box, insets: { top: 0, right: 100, bottom: 0, left: 0 } } });
  await pass(1000);
  const { centre, zoom } = surface().viewport;
  expect(200 + ((box.left + box.right) / 2 - centre.x) * zoom).toBeCloseTo(150);
});
