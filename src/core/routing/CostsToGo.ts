import FlatQueue from 'flatqueue';
import { MINUTE, type Graph, type Node, type StationNode } from './graph';
import { leastCostBetween } from './landmarks';

/** Dearer than any trip, so that one change fewer always wins. */
export const AVOID_CHANGES = 1000 * MINUTE;

const UNREACHED = 2 ** 29;

/**
 * Dijkstra's search, backwards from the destination: the least cost still to go from every
 * platform. Platforms towards the origin go first. It stops as soon as it may, and
 * `settle` takes it further when more is wanted.
 *
 * Trains and changes alternate, so each platform has two costs: on getting off there, and on
 * boarding there. Only the second kind is queued, and only where a change leads to it.
 */
export class CostsToGo {
  readonly onArrival: Int32Array;
  readonly onBoarding: Int32Array;
  /** The least cost of the whole trip. */
  best = UNREACHED;

  private readonly aboard: Int32Array;
  /** For each station, a cost that getting there cannot beat; -1 until it is needed. */
  private readonly fromOrigin: Int32Array;
  private readonly queue = new FlatQueue<Node>();

  /** `changeWeight` is added for each change: large, it makes the search avoid changes first. */
  constructor(
    graph: Graph,
    readonly origin: StationNode,
    readonly destination: StationNode,
    readonly changeWeight: number,
  ) {
    this.onArrival = new Int32Array(graph.nodes.length).fill(UNREACHED);
    this.onBoarding = new Int32Array(graph.nodes.length).fill(UNREACHED);
    this.aboard = new Int32Array(graph.callCount).fill(UNREACHED);
    this.fromOrigin = new Int32Array(graph.stations.size).fill(-1);

    const [wholeStation] = destination.nodes;
    this.onBoarding[wholeStation.index] = 0;
    this.enqueue(wholeStation, 0);
    for (const node of destination.nodes) this.arriveAt(node, 0);
    this.settle(0);
  }

  /** Makes exact every cost that a route up to `slack` dearer than the best could need. */
  settle(slack: number): void {
    const { queue, fromOrigin, onArrival, onBoarding, changeWeight } = this;
    while (queue.length > 0) {
      const estimate = queue.peekValue()!;
      if (estimate > this.best + slack) return;
      const { index, station, linksIn } = queue.pop()!;
      const cost = onBoarding[index];
      if (estimate > cost + fromOrigin[station.index]) continue;
      for (let i = 0; i < linksIn.length; i++) {
        const link = linksIn[i];
        const total = cost + link.cost + changeWeight;
        if (total < onArrival[link.from.index]) this.arriveAt(link.from, total);
      }
    }
  }

  private enqueue(node: Node, cost: number): void {
    const { fromOrigin } = this;
    const { index } = node.station;
    if (fromOrigin[index] < 0) fromOrigin[index] = leastCostBetween(this.origin, node.station);
    this.queue.push(node, cost + fromOrigin[index]);
  }

  /** Runs back along every service that arrives here, until it meets a cheaper way of riding it. */
  private arriveAt(node: Node, cost: number): void {
    const { aboard, onBoarding, origin } = this;
    const arrivals = node.routedArrivals;
    this.onArrival[node.index] = cost;
    if (node.station === origin && cost < this.best && !node.platform) this.best = cost;

    for (let i = 0; i < arrivals.length; i++) {
      const base = cost + arrivals[i].time;
      for (let call = arrivals[i].previous; call !== null; call = call.previous) {
        const total = base - call.time;
        if (total >= aboard[call.index]) break;
        aboard[call.index] = total;

        const boarding = call.node;
        if (total >= onBoarding[boarding.index]) continue;
        onBoarding[boarding.index] = total;
        if (boarding.linksIn.length > 0) this.enqueue(boarding, total);
        if (boarding.station === origin && total < this.best) this.best = total;
      }
    }
  }
}
