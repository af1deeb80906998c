import type { Edge, Footpath, Network, Platform } from '../network/types';
import { measureLandmarks } from './landmarks';

/** Costs are whole hundredths of a minute, so that sums are exact and ties are real. */
export const MINUTE = 100;
const CHANGE_PENALTY_MINUTES = 3;

/**
 * A (station, line) pair in one direction: a platform. A station is a node too, with no platform,
 * for the walks that start or end a trip.
 */
export type Node = {
  index: number;
  station: StationNode;
  platform: Platform | null;
  /** Calls of the services that the search rides: none that is only a part of another. */
  routedArrivals: Call[];
  routedDepartures: Call[];
  departures: Call[];
  linksIn: Link[];
  linksOut: Link[];
};

export type StationNode = {
  index: number;
  id: string;
  nodes: Node[];
  calls: Call[];
  landmarkCosts: number[];
};

/** One stop of one service. A ride follows `next`, so it can never switch trains unnoticed. */
export type Call = {
  index: number;
  node: Node;
  run: Run;
  /** Cost from the service's first call. */
  time: number;
  previous: Call | null;
  next: Call | null;
  /** The hop to `next`. */
  edge: Edge | null;
  /** Stations on that hop where the train does not stop. */
  passes: StationNode[];
  /** A bit for each line that runs on that hop's track. */
  trackLines: number;
};

export type Run = {
  id: string;
  lineId: string;
  lineBit: number;
  trainsPerHour: number;
  length: number;
};

/** A change on foot. Its cost includes the penalty when there is a train on both sides. */
export type Link = { from: Node; to: Node; cost: number; footpath: Footpath };

export type Graph = { stations: Map<string, StationNode>; nodes: Node[]; callCount: number };

const NO_STATIONS: StationNode[] = [];

export function buildGraph(network: Network): Graph {
  const stations = new Map<string, StationNode>();
  const nodes = new Map<string, Node>();
  const addNode = (id: string, station: StationNode, platform: Platform | null): void => {
    const node: Node = {
      index: nodes.size,
      station,
      platform,
      routedArrivals: [],
      routedDepartures: [],
      departures: [],
      linksIn: [],
      linksOut: [],
    };
    nodes.set(id, node);
    station.nodes.push(node);
  };
  network.stations.forEach(({ id }, index) => {
    const station = { index, id, nodes: [], calls: [], landmarkCosts: [] };
    stations.set(id, station);
    addNode(id, station, null);
  });
  for (const platform of network.platforms) {
    addNode(platform.id, stations.get(platform.stationId)!, platform);
  }

  const callCount = addCalls(network, nodes, stations);
  for (const footpath of [...network.transfers, ...network.walks]) addLinks(footpath, nodes);
  for (const node of nodes.values()) node.departures.filter(isWorthRouting).forEach(addToSearch);
  measureLandmarks([...stations.values()]);
  return { stations, nodes: [...nodes.values()], callCount };
}

function addCalls(
  { lines, services, edges }: Network,
  nodes: Map<string, Node>,
  stations: Map<string, StationNode>,
): number {
  const lineBits = new Map(lines.map((line, index) => [line.id, 1 << index]));
  const frequencies = new Map(services.map((service) => [service.id, service.trainsPerHour]));
  let count = 0;
  const addCall = (platformId: string, run: Run, previous: Call | null, time: number): Call => {
    const node = nodes.get(platformId)!;
    const call: Call = {
      index: count++,
      node,
      run,
      time,
      previous,
      next: null,
      edge: null,
      passes: NO_STATIONS,
      trackLines: run.lineBit,
    };
    node.station.calls.push(call);
    run.length++;
    return call;
  };

  let call: Call | undefined;
  for (const edge of edges) {
    const { branchId: id, lineId } = edge;
    if (call?.run.id !== id) {
      const lineBit = lineBits.get(lineId)!;
      const run = { id, lineId, lineBit, trainsPerHour: frequencies.get(id)!, length: 0 };
      call = addCall(edge.fromPlatformId, run, null, 0);
    }
    call.edge = edge;
    call.passes = edge.passedStationIds?.map((passed) => stations.get(passed)!) ?? NO_STATIONS;
    for (const sister of edge.sisterLineIds ?? []) call.trackLines |= lineBits.get(sister)!;
    call.node.departures.push(call);

    const time = call.time + Math.round(edge.runMinutes * MINUTE);
    call = call.next = addCall(edge.toPlatformId, call.run, call, time);
  }
  return count;
}

function addLinks(footpath: Footpath, nodes: Map<string, Node>): void {
  for (const fromId of footpath.fromPlatformIds) {
    const from = nodes.get(fromId)!;
    for (const toId of footpath.toPlatformIds) {
      const to = nodes.get(toId)!;
      const penalty = from.platform && to.platform ? CHANGE_PENALTY_MINUTES : 0;
      const link = { from, to, cost: (footpath.walkMinutes + penalty) * MINUTE, footpath };
      from.linksOut.push(link);
      to.linksIn.push(link);
    }
  }
}

/** Whether this call starts a service that does not merely run part of a longer one. */
function isWorthRouting(first: Call): boolean {
  const covers = (other: Call | null, call: Call | null): boolean =>
    call === null || (other?.node === call.node && covers(other.next, call.next));
  return (
    first.previous === null &&
    !first.node.departures.some(
      (other) => other.run.length > first.run.length && covers(other, first),
    )
  );
}

function addToSearch(first: Call): void {
  for (let call = first; call.next !== null; call = call.next) {
    call.node.routedDepartures.push(call);
    call.next.node.routedArrivals.push(call.next);
  }
}
