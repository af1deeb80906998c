import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSetMapScene, type MapScene } from '../providers/MapSceneProvider';

/** Marks a route or a station on the main map while this screen is the open one. */
export function useShowOnMap({ steps, stationId }: MapScene): void {
  const setScene = useSetMapScene();
  // A focus effect starts a render late, and the map would flash bare between two screens.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || (!steps && !stationId)) return;
    setScene({ steps, stationId });
    return () => setScene({});
  }, [setScene, isFocused, steps, stationId]);
}
