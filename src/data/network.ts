import type { Network } from '../core/network/types';
import edges from './edges.json';
import lines from './lines.json';
import platforms from './platforms.json';
import services from './services.json';
import stations from './stations.json';
import transfers from './transfers.json';
import walks from './walks.json';

// The data build checks these files; JSON imports merely widen their unions to strings.
export const NETWORK = { lines, stations, platforms, services, edges, transfers, walks } as Network;
