// Plans every ordered pair of stations and checks each answer against the reference search.
import { planTrip } from '../src/core/planning/planTrip';
import { buildGraph } from '../src/core/routing/graph';
import { NETWORK } from '../src/data/network';
import { planChecker } from '../src/testing/planChecks';

const graph = buildGraph(NETWORK);
const check = planChecker(NETWORK);
const counts = { pairs: 0, faulty: 0, needChange: 0, needChangeWithChoice: 0 };

for (const from of NETWORK.stations) {
  for (const to of NETWORK.stations) {
    if (from === to) continue;
    const trip = { fromStationId: from.id, toStationId: to.id };
    const options = planTrip(graph, trip);
    const faults = check(trip, options);
    counts.pairs++;
    if (faults.length > 0 && counts.faulty++ < 20)
      console.error(`${from.name} to ${to.name} breaks: ${faults.join('; ')}`);
    if (options.some(({ changes }) => changes === 0)) continue;
    counts.needChange++;
    if (options.length > 1) counts.needChangeWithChoice++;
  }
}

const shareWithChoice = counts.needChangeWithChoice / counts.needChange;
console.log(JSON.stringify({ ...counts, shareWithChoice }));
if (counts.faulty > 0 || shareWithChoice < 0.9) process.exitCode = 1;
