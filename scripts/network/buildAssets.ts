import type { Diagram } from '../../src/core/diagram/types';
import type { Edge, Line, Network, Station } from '../../src/core/network/types';
import { toSearchKey } from '../../src/core/search/searchKey';
import { layOutDiagram } from '../diagram/layOutDiagram';
import { buildEdges } from './buildEdges';
import { buildTransfers, buildWalks } from './buildFootpaths';
import { buildPlatforms } from './buildPlatforms';
import type { Description } from './readDescription';
import { DescriptionError } from './table';

/** The bundled JSON files, by name. */
export type Assets = Network & { about: { date: string }; diagram: Diagram };

function rareLinesAt(id: string, lineIds: string[], edges: Edge[]): Pick<Station, 'rareLineIds'> {
  const rareLineIds = lineIds.filter(
    (lineId) => !edges.some((edge) => edge.fromStationId === id && edge.lineId === lineId),
  );
  return rareLineIds.length > 0 ? { rareLineIds } : {};
}

export function buildAssets(description: Description): Assets {
  const platforms = buildPlatforms(description);
  const edges = buildEdges(description, platforms);
  const transfers = buildTransfers(description, platforms);
  const walks = buildWalks(description, platforms);

  const served = new Set(edges.map((edge) => edge.fromStationId));
  const unserved = description.stations.find((station) => !served.has(station.id));
  if (unserved) throw new DescriptionError(unserved.where, `no service leaves ${unserved.name}`);

  const diagram = layOutDiagram(description);
  return {
    diagram,
    about: { date: description.date },
    lines: description.lines.map(({ days, where: _where, ...line }): Line => ({
      ...line,
      weekdaysOnly: days === 'weekdays',
    })),
    stations: description.stations.map(
      ({ id, name, zones, lat, lon, lines, otherNames }, index): Station => ({
        id,
        name,
        searchKey: toSearchKey(name),
        otherKeys: otherNames.map(toSearchKey),
        zones,
        lat,
        lon,
        mapX: diagram.markers[index].from[0],
        mapY: diagram.markers[index].from[1],
        isInterchange: lines.length > 1 || walks.some((walk) => walk.fromStationId === id),
        lineIds: lines,
        ...rareLinesAt(id, lines, edges),
      }),
    ),
    platforms: [...platforms.values()].flat().map(({ platform }) => platform),
    services: description.services.map(({ id, trainsPerHour }) => ({ id, trainsPerHour })),
    edges,
    transfers,
    walks,
  };
}

/** JSON with one record on each line, so that a correction shows as a small diff. */
export function toJsonText(value: unknown): string {
  if (Array.isArray(value)) return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  const fields = Object.entries(value as object).map(
    ([key, field]) =>
      `"${key}":${Array.isArray(field) ? toJsonText(field) : JSON.stringify(field)}`,
  );
  return `{\n${fields.join(',\n')}\n}`;
}
