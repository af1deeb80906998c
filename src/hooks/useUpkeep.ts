import { useEffect } from 'react';
import { watchForeground } from '../lib/foreground';
import { useNetwork } from '../providers/NetworkProvider';
import { useServices } from '../providers/ServicesProvider';

/** After the map has been drawn, and before anyone can have chosen two stations. */
const PREPARE_AFTER_MS = 1500;

/** The app's work that belongs to no one screen. */
export function useUpkeep(): void {
  const { guide } = useServices();
  useEffect(() => watchForeground((isInFront) => isInFront && void guide.reconcile()), [guide]);

  const { prepareToPlan } = useNetwork();
  useEffect(() => {
    const timer = setTimeout(prepareToPlan, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [prepareToPlan]);
}
