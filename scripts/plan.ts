// Plans trips in a terminal, with the app's own core and wording. See docs/planner.md.
import { createInterface } from 'node:readline';
import { createLookup } from '../src/core/network/lookup';
import type { Station } from '../src/core/network/types';
import { planTrip } from '../src/core/planning/planTrip';
import type { JourneyOption, Step } from '../src/core/planning/types';
import { buildGraph } from '../src/core/routing/graph';
import { MAX_QUERY_LENGTH, searchStations } from '../src/core/search/searchStations';
import { NETWORK } from '../src/data/network';
import { optionSummary, optionText } from '../src/wording/optionText';
import { changeText, rideText, stepSentences } from '../src/wording/stepText';
import { t } from '../src/wording/translations';

class InputError extends Error {}

type Plan = { from: Station; to: Station; options: JourneyOption[] };

const lookup = createLookup(NETWORK);
const graph = buildGraph(NETWORK);

function findStation(typed: string): Station {
  const byId = lookup.findStation(typed.trim());
  if (byId) return byId;
  const station = searchStations(lookup.stations, typed).at(0);
  if (station) return station;
  const shown = JSON.stringify(typed.slice(0, MAX_QUERY_LENGTH));
  throw new InputError(t('command.unknownStation', { typed: shown }));
}

function plan(ends: string[], wrongCount: string): Plan {
  if (ends.length !== 2) throw new InputError(wrongCount);
  const [from, to] = ends.map(findStation);
  if (from === to) throw new InputError(t('planner.sameStation'));
  return { from, to, options: planTrip(graph, { fromStationId: from.id, toStationId: to.id }) };
}

function asText({ from, to, options }: Plan): string {
  const cards = options.map((option) => {
    const steps = option.steps.map(
      (step, index) => `  ${index + 1}. ${stepSentences(step, lookup).join('\n     ')}`,
    );
    return [optionSummary(optionText(option, options[0], lookup)), ...steps].join('\n');
  });
  return [t('common.trip', { from: from.name, to: to.name }), ...cards].join('\n\n');
}

function stepAsJson(step: Step): object {
  const ride = step.kind === 'ride' ? step : null;
  return {
    kind: step.kind,
    lineId: ride?.lineId ?? null,
    directionText:
      step.kind === 'ride' ? rideText(step, lookup).direction : changeText(step, lookup).way,
    headsignStationId: ride?.headsignStationId ?? null,
    platformLabel: ride?.platformLabel ?? null,
    stops: ride?.stops ?? 0,
    fromStationId: step.fromStationId,
    toStationId: step.toStationId,
    minutes: step.minutes,
    text: `${stepSentences(step, lookup).join('. ')}.`,
  };
}

function asJson({ from, to, options }: Plan): string {
  return JSON.stringify({
    from: from.id,
    to: to.id,
    options: options.map(({ labels, totalMinutes, changes, steps }) => ({
      labels,
      totalMinutes,
      changes,
      steps: steps.map(stepAsJson),
    })),
  });
}

function answer(produce: () => string, onBadInput: (message: string) => void): void {
  try {
    console.log(produce());
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    onBadInput(error.message);
  }
}

const words = process.argv.slice(2);
const ends = words.filter((word) => word !== '--json');
const wantsJson = ends.length < words.length;

if (wantsJson && ends.length === 0) {
  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) =>
    answer(
      () => asJson(plan(line.trim().split('\t'), t('command.badLine'))),
      (error) => console.log(JSON.stringify({ error })),
    ),
  );
} else {
  answer(
    () => (wantsJson ? asJson : asText)(plan(ends, t('command.usage'))),
    (message) => {
      console.error(message);
      process.exitCode = 1;
    },
  );
}
