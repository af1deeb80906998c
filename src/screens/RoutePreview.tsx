import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '../components/diagram/DiagramView';
import { boxOfStations, routeShape } from '../core/diagram/geometry';
import type { Step } from '../core/planning/types';
import { useNetwork } from '../providers/NetworkProvider';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A still picture of a journey, which leaves touches to the list that it is in. */
export function RoutePreview({ steps }: { steps: Step[] }) {
  const { lookup, diagram } = useNetwork();
  const { route, focus } = useMemo(() => {
    const shape = routeShape(diagram, steps);
    return {
      route: shape,
      focus: { box: boxOfStations(diagram, shape.stationIds), insets: NO_INSETS },
    };
  }, [diagram, steps]);
  return (
    <View style={styles.frame}>
      <DiagramView
        diagram={diagram}
        lookup={lookup}
        scene={{ route }}
        initialViewport={null}
        focus={focus}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: 20, overflow: 'hidden', pointerEvents: 'none' },
});
