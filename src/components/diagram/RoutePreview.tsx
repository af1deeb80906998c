import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { boxOfStations, routeShape } from '../../core/diagram/geometry';
import type { Diagram } from '../../core/diagram/types';
import { areaInView, framing, type Size } from '../../core/diagram/viewport';
import type { Lookup } from '../../core/network/lookup';
import type { Step } from '../../core/planning/types';
import { DiagramFrame } from './DiagramFrame';
import { Drawing } from './Drawing';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type Props = { diagram: Diagram; lookup: Lookup; steps: Step[] };

/** A still picture of a journey, which leaves touches to the list that it is in. */
export function RoutePreview(props: Props) {
  // The steps matter more, so they are painted first.
  const isDue = useDeferredValue(true, false);
  return (
    <View style={styles.frame}>
      {isDue ? (
        <DiagramFrame hasRoute>{(size) => <Picture {...props} size={size} />}</DiagramFrame>
      ) : null}
    </View>
  );
}

function Picture({ diagram, lookup, steps, size }: Props & { size: Size }) {
  const route = routeShape(diagram, steps);
  const viewport = framing(boxOfStations(diagram, route.stationIds), size, NO_INSETS);
  const area = areaInView(viewport, size, 0);
  const { left, top, right, bottom } = area;
  return (
    <Svg testID="diagram" {...size} viewBox={`${left} ${top} ${right - left} ${bottom - top}`}>
      <Drawing
        diagram={diagram}
        lookup={lookup}
        scene={{ route }}
        area={area}
        zoom={viewport.zoom}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: 20, overflow: 'hidden', pointerEvents: 'none' },
});
