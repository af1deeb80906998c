import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSetMapScene, type MapScene } from '../providers/MapSceneProvider';

/** Marks a route or a station on the main map while this screen is the open one. */
export function useShowOnMap({ steps, stationId }: MapScene): void {
  const setScene = useSetMapScene();
  useFocusEffect(
    useCallback(() => {
      if (!steps && !stationId) return;
      setScene({ steps, stationId });
      return () =>
        setScene((scene) => (scene.steps === steps && scene.stationId === stationId ? {} : scene));
    }, [setScene, steps, stationId]),
  );
}
