import { useIsWide } from '../hooks/useIsWide';
import { MainMap } from './MainMap';
import { PlannerScreen } from './PlannerScreen';

/** On a wide screen the map is always on show, so the panel starts at the planner. */
export function RootScreen() {
  return useIsWide() ? <PlannerScreen isRoot /> : <MainMap />;
}
