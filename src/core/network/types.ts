export const COMPASS = ['Northbound', 'Eastbound', 'Southbound', 'Westbound'] as const;

export type Compass = (typeof COMPASS)[number];

export type Line = {
  id: string;
  name: string;
  mode: 'tube' | 'elizabeth' | 'dlr' | 'overground';
  colour: string;
  directionStyle: 'compass' | 'destination';
  weekdaysOnly: boolean;
};

export type Station = {
  id: string;
  name: string;
  searchKey: string;
  /** Search keys of other names that people know it by. */
  otherKeys: string[];
  /** Empty outside the fare zones. */
  zones: number[];
  lat: number;
  lon: number;
  mapX: number;
  mapY: number;
  isInterchange: boolean;
  lineIds: string[];
  /** Those of its lines that call too seldom to be routed over. */
  rareLineIds?: string[];
};

/** Where one line's trains stop at a station, going one way. */
export type Platform = {
  id: string;
  stationId: string;
  lineId: string;
  direction: Compass;
  /** "3", "2 or 4", or null where the sources do not settle it. */
  platformLabel: string | null;
  /** Equal for lines that use the same physical platform. */
  placeId: number;
  /** Set where one station name covers several buildings. */
  building: string | null;
};

/** One train's run of calls, in one direction. Its edges carry its id as `branchId`. */
export type Service = {
  id: string;
  trainsPerHour: number;
};

/** One hop of one service. A service's edges are stored together, in travel order. */
export type Edge = {
  fromStationId: string;
  toStationId: string;
  lineId: string;
  branchId: string;
  runMinutes: number;
  direction: Compass;
  headsignStationId: string;
  fromPlatformId: string;
  toPlatformId: string;
  /** The "via" that the train shows as it leaves. */
  viaStationId?: string;
  /** Stations on the way where it does not stop. */
  passedStationIds?: string[];
  /** Other lines that share this track. */
  sisterLineIds?: string[];
  isEstimate?: true;
};

export const CHANGE_KINDS = [
  'samePlatform',
  'acrossPlatform',
  'inside',
  'street',
  'acrossStreet',
] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** A way on foot from any of some platforms to any of some others. */
export type Footpath = {
  fromPlatformIds: string[];
  toPlatformIds: string[];
  walkMinutes: number;
  kind: ChangeKind;
  isEstimate: boolean;
};

export type Transfer = Footpath & { stationId: string; fromLineId: string; toLineId: string };

/** Between two stations. A station's own id among the platforms stands for a trip's start or end. */
export type Walk = Footpath & { fromStationId: string; toStationId: string };

/** The lines and stations: all that is needed before a trip is planned. */
export type Directory = { lines: Line[]; stations: Station[] };

export type Network = Directory & {
  platforms: Platform[];
  services: Service[];
  edges: Edge[];
  transfers: Transfer[];
  walks: Walk[];
};
