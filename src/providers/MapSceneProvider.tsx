import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import type { Step } from '../core/planning/types';
import { useProvided } from './internal/useProvided';

/** What the open screen wants on the main map. It is brought into view once, until `isFramed`. */
export type MapScene = { steps?: Step[]; stationId?: string; isFramed?: boolean };

const SceneContext = createContext<MapScene | null>(null);
const SetSceneContext = createContext<Dispatch<SetStateAction<MapScene>> | null>(null);

export function MapSceneProvider({ children }: { children: ReactNode }) {
  const [scene, setScene] = useState<MapScene>({});
  return (
    <SetSceneContext value={setScene}>
      <SceneContext value={scene}>{children}</SceneContext>
    </SetSceneContext>
  );
}

export const useMapScene = (): MapScene => useProvided(SceneContext, 'MapSceneProvider');

export const useSetMapScene = (): Dispatch<SetStateAction<MapScene>> =>
  useProvided(SetSceneContext, 'MapSceneProvider');
