export type Compass = 'Northbound' | 'Eastbound' | 'Southbound' | 'Westbound';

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
  /** Empty outside the fare zones. */
  zones: number[];
  lat: number;
  lon: number;
  mapX: number;
  mapY: number;
  isInterchange: boolean;
  lineIds: string[];
};
