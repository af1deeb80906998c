import { grown } from '../../src/core/diagram/geometry';
import type { Diagram } from '../../src/core/diagram/types';
import { boxAround } from '../../src/core/diagram/viewport';
import type { Description } from '../network/readDescription';
import { CELL, drawTracks, markerOf, positionOf } from './drawTracks';
import { inkOf, placeLabels } from './placeLabels';
import { placeStations } from './placeStations';
import { toSchematic } from './schematic';
import { shapeZones } from './shapeZones';
import { spreadHomes } from './spreadHomes';

const MARGIN = 4 * CELL;

/** Our own diagram, from the stations' real positions. Its markers are in the stations' order. */
export function layOutDiagram(description: Description): Diagram {
  const schematic = toSchematic(description);
  spreadHomes(schematic);
  placeStations(schematic);
  const { spots } = schematic;
  const { tracks, walks } = drawTracks(schematic);
  const ink = inkOf([...tracks, ...walks]);
  const labels = placeLabels(spots, ink);
  const bounds = grown(boxAround(spots.map(positionOf)), MARGIN);
  return {
    bounds,
    tracks,
    walks,
    labels,
    markers: labels.map(({ box }, index) =>
      markerOf(spots[index], [(box.left + box.right) / 2, (box.top + box.bottom) / 2]),
    ),
    ...shapeZones(spots, bounds, [...labels.map(({ box }) => box), ...ink]),
  };
}
