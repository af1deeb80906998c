import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { RideStep } from '../../core/planning/types';
import type { StatusBoard } from '../../core/status/types';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { lineName } from '../../wording/phrases';
import { rideText } from '../../wording/stepText';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { LineBadge } from '../LineBadge';
import { Notice } from '../Notice';
import { LineWarnings } from '../status/LineWarnings';
import { Tappable } from '../Tappable';
import { TimelineRow } from './TimelineRow';

export function RideRows({
  step,
  lookup,
  board,
  isLast,
  isCurrent = false,
}: {
  step: RideStep;
  lookup: Lookup;
  board: StatusBoard | null;
  isLast: boolean;
  isCurrent?: boolean;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [showsStops, setShowsStops] = useState(false);
  const line = lookup.line(step.lineId);
  const colour = lineColour(line, palette);
  const text = rideText(step, lookup);

  return (
    <>
      <TimelineRow marker={isCurrent ? { icon: 'subway', isFilled: true } : 'ring'} colour={colour}>
        <Copy role="heading" aria-level={2} size="stop">
          {lookup.station(step.fromStationId).name}
        </Copy>
        <View style={styles.signs}>
          <LineBadge line={line} text={lineName(line)} />
          {text.platform ? (
            <Copy size="badge" style={[styles.platform, { borderColor: palette.text }]}>
              {text.platform}
            </Copy>
          ) : null}
        </View>
        <Copy size="strong">{text.train}</Copy>
        {text.otherTrains.map((other) => (
          <Copy key={other} size="subtitle" ink="secondary">
            {other}
          </Copy>
        ))}
        <LineWarnings steps={[step]} board={board} lookup={lookup} hasReasons />
        {text.notes.map((note) => (
          <Notice key={note} text={note} />
        ))}
        {step.stopStationIds.length > 0 ? (
          <Tappable
            aria-label={t(showsStops ? 'journey.hideStops' : 'journey.showStops', {
              length: text.length,
            })}
            aria-expanded={showsStops}
            onPress={() => setShowsStops(!showsStops)}
            style={styles.toggle}
          >
            <Copy>{text.length}</Copy>
            <Icon
              name={showsStops ? 'chevron-up' : 'chevron-down'}
              size={18}
              colour={palette.text}
            />
          </Tappable>
        ) : (
          <Copy>{text.length}</Copy>
        )}
      </TimelineRow>
      {showsStops
        ? step.stopStationIds.map((id, index) => (
            <TimelineRow key={index} marker="dot" colour={colour}>
              <Copy ink="secondary">{lookup.station(id).name}</Copy>
            </TimelineRow>
          ))
        : null}
      <TimelineRow marker="ring" colour={colour} rail={isLast ? 'none' : 'thin'}>
        <Copy size="stop">{text.getOff}</Copy>
      </TimelineRow>
    </>
  );
}

const styles = StyleSheet.create({
  signs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  platform: { borderWidth: 1.5, borderRadius: 6, paddingHorizontal: 8, paddingVertical: 2.5 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -6 },
});
