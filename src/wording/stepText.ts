import type { Lookup } from '../core/network/lookup';
import type { ChangeStep, RideStep, Step, Train } from '../core/planning/types';
import { lineName, listOf } from './phrases';
import { t } from './translations';

/** Below this, the first wait matters, and totals leave it out. */
const FREQUENT_TRAINS_PER_HOUR = 4;

export type RideText = {
  /** The step's own line, then any sister line that will do. */
  lines: string;
  /** As the signs state it: "Northbound", or "towards Lewisham". */
  direction: string;
  train: string;
  platform: string | null;
  otherTrains: string[];
  notes: string[];
  length: string;
  getOff: string;
};

export type ChangeText = { title: string; way: string; time: string };

function destinationOf({ headsignStationId, viaStationId }: Train, lookup: Lookup): string {
  // The boards say "Edgware Road", without our "(Circle)".
  const destination = lookup.station(headsignStationId).name.replace(/ \(.*\)$/, '');
  if (viaStationId === null) return destination;
  return t('ride.via', { destination, via: lookup.station(viaStationId).name });
}

function rideNotes(step: RideStep, lookup: Lookup): string[] {
  const line = lookup.line(step.lineId);
  const station = lookup.station(step.toStationId).name;
  const buildingLines = step.buildingLineIds.map((id) => lineName(lookup.line(id)));
  // A via still ahead of the destination itself means that the train goes round and comes back.
  const looping = [step, ...step.otherTrains].find(
    ({ headsignStationId, viaStationId }) =>
      headsignStationId === step.toStationId &&
      viaStationId !== null &&
      !step.pathStationIds.includes(viaStationId),
  );
  return [
    buildingLines.length > 0 &&
      t('ride.building', {
        station: lookup.station(step.fromStationId).name,
        lines: listOf(buildingLines, 'and'),
      }),
    line.weekdaysOnly && t('ride.weekdaysOnly', { line: lineName(line) }),
    step.trainsPerHour < FREQUENT_TRAINS_PER_HOUR &&
      t('ride.infrequent', { count: Math.floor(step.trainsPerHour) }),
    step.someSkip && t('ride.someSkip', { station }),
    step.stopsVary && t('ride.stopsVary'),
    looping !== undefined &&
      t('ride.firstCall', { station, line: lineName(lookup.line(looping.lineId)) }),
  ].filter((note) => note !== false);
}

export function rideText(step: RideStep, lookup: Lookup): RideText {
  const destination = destinationOf(step, lookup);
  const byCompass = lookup.line(step.lineId).directionStyle === 'compass';
  const direction = byCompass
    ? t(`ride.direction.${step.direction}`)
    : t('ride.towards', { destination });
  const lineIds = [...new Set([step, ...step.otherTrains].map((train) => train.lineId))];

  return {
    lines: listOf(
      lineIds.map((id) => lineName(lookup.line(id))),
      'or',
    ),
    direction,
    train: byCompass
      ? t('ride.compassTrain', { direction, destination })
      : t('ride.destinationTrain', { direction, heading: t(`ride.heading.${step.direction}`) }),
    platform: step.platformLabel && t('ride.platform', { label: step.platformLabel }),
    otherTrains: lineIds.flatMap((lineId) => {
      const trains = step.otherTrains.filter((train) => train.lineId === lineId);
      if (trains.length === 0) return [];
      const destinations = listOf(
        trains.map((train) => destinationOf(train, lookup)),
        'or',
      );
      return lineId === step.lineId
        ? t('ride.orTrain', { destinations })
        : t('ride.orLine', { line: lineName(lookup.line(lineId)), destinations });
    }),
    notes: rideNotes(step, lookup),
    length: t('ride.length', { count: step.stops, minutes: step.minutes }),
    getOff: t('ride.getOff', { station: lookup.station(step.toStationId).name }),
  };
}

function changeTitle(step: ChangeStep, lookup: Lookup): string {
  const from = lookup.station(step.fromStationId).name;
  const to = lookup.station(step.toStationId).name;
  if (step.toLineId === null) return t('change.walkToEnd', { from, to });
  const line = lineName(lookup.line(step.toLineId));
  if (step.fromStationId !== step.toStationId) return t('change.walkToLine', { from, to, line });
  const key = step.fromLineId === step.toLineId ? 'change.toTrain' : 'change.toLine';
  return t(key, { station: from, line });
}

function changeTime({ walkMinutes: walk, minutes: count }: ChangeStep): string {
  if (walk === count) return t('change.walk', { count });
  return walk === 0 ? t('change.wait', { count }) : t('change.walkAndWait', { walk, count });
}

export function changeText(step: ChangeStep, lookup: Lookup): ChangeText {
  return {
    title: changeTitle(step, lookup),
    way: t(`change.kind.${step.changeKind}`),
    time: changeTime(step),
  };
}

/** A step's whole wording, a sentence to each entry, in the order that the screen shows it. */
export function stepSentences(step: Step, lookup: Lookup): string[] {
  if (step.kind === 'change') {
    const { title, way, time } = changeText(step, lookup);
    return [title, way, time];
  }
  const { lines, train, platform, otherTrains, notes, length, getOff } = rideText(step, lookup);
  const board = t('ride.board', { station: lookup.station(step.fromStationId).name });
  return [`${board}: ${lines}`, train, platform ?? [], otherTrains, notes, length, getOff].flat();
}
