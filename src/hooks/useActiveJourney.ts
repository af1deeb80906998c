import { followable, type ActiveJourney } from '../core/journey/activeJourney';
import type { Station } from '../core/network/types';
import { useNetwork } from '../providers/NetworkProvider';
import { useStored } from '../providers/ServicesProvider';

export function useActiveJourney():
  | { journey: ActiveJourney; origin: Station; destination: Station }
  | { journey: null; origin?: never; destination?: never } {
  const { lookup } = useNetwork();
  const journey = followable(
    useStored((state) => state.records.activeJourney),
    lookup,
  );
  if (!journey) return { journey };
  return {
    journey,
    origin: lookup.station(journey.steps[0].fromStationId),
    destination: lookup.station(journey.steps[journey.steps.length - 1].toStationId),
  };
}
