import { createLookup } from '../core/network/lookup';
import type { Directory } from '../core/network/types';
import lines from './lines.json';
import stations from './stations.json';

// Apart from the routing data, which is far larger and is not needed at start-up.
export const LOOKUP = createLookup({ lines, stations } as Directory);
