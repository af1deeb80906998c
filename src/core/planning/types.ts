import type { ChangeKind, Compass } from '../network/types';

/** A train as the boards name it. */
export type Train = { lineId: string; headsignStationId: string; viaStationId: string | null };

export type RideStep = Train & {
  kind: 'ride';
  branchId: string;
  fromStationId: string;
  toStationId: string;
  direction: Compass;
  platformLabel: string | null;
  stops: number;
  minutes: number;
  /** Where it stops between its two ends. */
  stopStationIds: string[];
  /** Every station along it, with both ends and those that it passes without stopping. */
  pathStationIds: string[];
  /** Other trains that make the same ride from the same platform, on any line. */
  otherTrains: Train[];
  /** Of all the trains that will do. */
  trainsPerHour: number;
  /** Some of those trains make another number of stops. */
  stopsVary: boolean;
  /** Some trains with the very same destination do not stop where this ride ends. */
  someSkip: boolean;
  /** The lines of the building to go to, where the station has several. Otherwise empty. */
  buildingLineIds: string[];
};

export type ChangeStep = {
  kind: 'change';
  fromStationId: string;
  toStationId: string;
  /** Null for a walk that starts the trip. */
  fromLineId: string | null;
  /** Null for a walk that ends the trip. */
  toLineId: string | null;
  changeKind: ChangeKind;
  walkMinutes: number;
  minutes: number;
};

export type Step = RideStep | ChangeStep;

export type OptionLabel = 'fastest' | 'fewestChanges' | 'noChange' | 'alternative';

export type JourneyOption = {
  id: string;
  labels: OptionLabel[];
  totalMinutes: number;
  /** The number of change steps, walks included. */
  changes: number;
  steps: Step[];
};

export type Trip = { fromStationId: string; toStationId: string };

export type TripEnd = 'from' | 'to';
