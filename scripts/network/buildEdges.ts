import type { Edge, Platform } from '../../src/core/network/types';
import { isNamedBy, type PlatformIndex, type SourcedPlatform } from './buildPlatforms';
import type { Description, ServiceRow, StationRow } from './readDescription';
import { DescriptionError, indexRows } from './table';

const hopName = (lineId: string, from: StationRow, to: StationRow): string =>
  `${lineId} from ${from.name} to ${to.name}`;

/** Joins each service's calls to their run times and platforms. */
export function buildEdges({ services, links }: Description, platforms: PlatformIndex): Edge[] {
  const linkByHop = indexRows(links, (link) =>
    link.lines.map((lineId) => hopName(lineId, link.from, link.to)),
  );
  const onwardStations = new Map<string, StationRow[]>();
  for (const { line, calls } of services) {
    for (let i = 2; i < calls.length; i++) {
      const hop = hopName(line, calls[i - 2].station, calls[i - 1].station);
      onwardStations.set(hop, [...(onwardStations.get(hop) ?? []), calls[i].station]);
    }
  }

  function platformAt(service: ServiceRow, index: number): Platform {
    const { station, tag } = service.calls[index];
    const named = platforms
      .get(station)!
      .filter(({ platform }) => platform.lineId === service.line)
      .filter(({ row }) => tag === null || isNamedBy(row, [tag]));
    const leadingTo = (next: StationRow[]): SourcedPlatform[] =>
      named.filter(({ row }) => row.next.some((each) => next.includes(each)));

    let matches = named;
    if (index < service.calls.length - 1) {
      matches = leadingTo([service.calls[index + 1].station]);
    } else if (named.length > 1) {
      // A train that ends here arrives where those that go on do, or else where it will leave from.
      const previous = service.calls[index - 1].station;
      matches = leadingTo(
        onwardStations.get(hopName(service.line, previous, station)) ?? [previous],
      );
    }
    if (matches.length > 1) matches = matches.filter(({ row }) => row.tag === null);
    if (matches.length !== 1) {
      throw new DescriptionError(
        service.where,
        `network/platforms.csv must have exactly one platform for the call at ${station.name}`,
      );
    }
    return matches[0].platform;
  }

  return services.flatMap((service) => {
    const stations = service.calls.map((call) => call.station);
    const stray = service.via.find((via) => !stations.includes(via));
    if (stray) throw new DescriptionError(service.where, `it does not call at ${stray.name}`);

    return stations.slice(1).map((to, index): Edge => {
      const from = stations[index];
      const hop = hopName(service.line, from, to);
      const link = linkByHop.get(hop);
      if (!link) throw new DescriptionError(service.where, `network/links.csv lacks ${hop}`);
      const departure = platformAt(service, index);
      const sisterLineIds = link.lines.filter((lineId) => lineId !== service.line);
      return {
        fromStationId: from.id,
        toStationId: to.id,
        lineId: service.line,
        branchId: service.id,
        runMinutes: link.minutes,
        direction: departure.direction,
        headsignStationId: stations[stations.length - 1].id,
        fromPlatformId: departure.id,
        toPlatformId: platformAt(service, index + 1).id,
        viaStationId: service.via.find((via) => stations.lastIndexOf(via) > index)?.id,
        passedStationIds: link.passes.length > 0 ? link.passes.map(({ id }) => id) : undefined,
        sisterLineIds: sisterLineIds.length > 0 ? sisterLineIds : undefined,
        isEstimate: link.basis === 'estimate' || undefined,
      };
    });
  });
}
