import type { Line } from '../core/network/types';
import { t } from './translations';

/** "A", "A or B", "A, B or C". */
export function listOf(items: string[], joiner: 'or' | 'and'): string {
  if (items.length < 2) return items.join('');
  return t(`common.${joiner}`, { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "Victoria line", but plain "DLR". */
export function lineName({ name, mode }: Line): string {
  return mode === 'dlr' ? name : t('line.named', { name });
}
