import { expect, it } from 'vitest';
import { overlaps, squareAround } from '../../../src/core/diagram/geometry';
import type { Point } from '../../../src/core/diagram/types';
import { DIAGRAM } from '../../../src/data/diagramData';
import { NETWORK } from '../../../src/data/network';
import { inkOf } from '../placeLabels';

const { labels, markers, tracks, zones } = DIAGRAM;
const { stations } = NETWORK;
const nameOf = (id: string) => stations.find((station) => station.id === id)!.name;
const markerBoxes = markers.map((marker) => ({
  stationId: marker.stationId,
  box: squareAround(marker.from, marker.kind === 'ring' ? marker.radius : 6),
}));

it('gives every station its own place, marker and label', () => {
  const ids = stations.map(({ id }) => id);
  expect(labels.map(({ stationId }) => stationId)).toEqual(ids);
  expect(markers.map(({ stationId }) => stationId)).toEqual(ids);
  expect(new Set(stations.map(({ mapX, mapY }) => `${mapX} ${mapY}`)).size).toBe(420);
});

it('keeps labels off each other and off markers', () => {
  const clashing = labels.filter((label) =>
    [...labels, ...markerBoxes].some((other) => other !== label && overlaps(label.box, other.box)),
  );
  expect(clashing.map(({ stationId }) => nameOf(stationId))).toEqual([]);
});

it('runs every line at a multiple of 45 degrees', () => {
  const isSkewed = ([x, y]: Point, [u, v]: Point) => {
    const [dx, dy] = [Math.abs(x - u), Math.abs(y - v)];
    return Math.min(dx, dy, Math.abs(dx - dy)) > 0.25;
  };
  expect(
    tracks.filter(({ points }) => points.slice(1).some((point, i) => isSkewed(points[i], point))),
  ).toEqual([]);
});

it('runs no track through a station that it does not join', () => {
  const faults = tracks.flatMap((track) => {
    const ink = inkOf([track]);
    return markerBoxes
      .filter(
        ({ stationId }) => stationId !== track.fromStationId && stationId !== track.toStationId,
      )
      .filter(({ box }) => ink.some((dot) => overlaps(dot, box)))
      .map(({ stationId }) => `${track.lineId} through ${nameOf(stationId)}`);
  });
  expect(faults).toEqual([]);
});

it('puts each station in its zone', () => {
  const holds = (polygon: Point[], x: number, y: number) =>
    polygon.filter(([ax, ay], i) => {
      const [bx, by] = polygon.at(i - 1)!;
      return ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay);
    }).length %
      2 ===
    1;
  const strays = stations.filter((station) => {
    const shape = zones.findLast(({ polygon }) =>
      holds(polygon, station.mapX + 0.3, station.mapY + 0.3),
    );
    return shape ? !station.zones.includes(shape.zone) : station.zones.length > 0;
  });
  expect(strays.map(({ name }) => name)).toEqual([]);
});

it('keeps labels off the lines, but for a reported few that are outlined', () => {
  const ink = inkOf(tracks);
  const touching = labels.filter(({ box }) => ink.some((dot) => overlaps(dot, box)));
  console.log(
    `Labels that touch a line: ${touching.map(({ stationId }) => nameOf(stationId)).join(', ')}`,
  );
  expect(touching.length).toBeLessThan(3);
  expect(touching.filter(({ isOnLine }) => !isOnLine)).toEqual([]);
});
