import type { Diagram } from '../core/diagram/types';
import diagram from './diagram.json';

// The data build checks this file; a JSON import merely widens its pairs to arrays.
export const DIAGRAM = diagram as Diagram;
