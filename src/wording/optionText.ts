import type { Lookup } from '../core/network/lookup';
import type { JourneyOption } from '../core/planning/types';
import { listOf } from './phrases';
import { t } from './translations';

export type OptionText = {
  labels: string[];
  minutes: string;
  changes: string;
  /** Where the trains are changed, which tells apart two options on the same lines. */
  changeAt: string | null;
  /** Against the fastest option; null on that one. */
  difference: string | null;
};

/** A walk at either end is worded as a walk, not as a change. */
function changesText({ steps, changes }: JourneyOption): string {
  const count = steps.length - changes;
  if (count === 0) return t('option.walk');
  const endWalks = changes - (count - 1);
  if (endWalks === 0) return t('option.changes', { count: changes });
  return t(endWalks === 1 ? 'option.trainsAndWalk' : 'option.trainsAndWalks', { count });
}

function differenceText(option: JourneyOption, fastest: JourneyOption): string | null {
  if (option.id === fastest.id) return null;
  const count = option.totalMinutes - fastest.totalMinutes;
  return count === 0 ? t('option.sameTime') : t('option.slower', { count });
}

export function optionText(
  option: JourneyOption,
  fastest: JourneyOption,
  lookup: Lookup,
): OptionText {
  const stations = option.steps
    .slice(1, -1)
    .filter((step) => step.kind === 'change')
    .map((step) => lookup.station(step.fromStationId).name);
  return {
    labels: option.labels.map((label) => t(`option.${label}`)),
    minutes: t('common.minutes', { count: option.totalMinutes }),
    changes: changesText(option),
    changeAt:
      stations.length > 0 ? t('option.changeAt', { stations: listOf(stations, 'and') }) : null,
    difference: differenceText(option, fastest),
  };
}

/** "Fastest, 24 min, 1 change". */
export function optionSummary({ labels, minutes, changes, difference }: OptionText): string {
  return [...labels, minutes, changes, difference ?? []].flat().join(', ');
}
