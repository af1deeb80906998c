import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy } from '../components/Copy';
import { secondsLeft, type ActiveJourney } from '../core/journey/activeJourney';
import { useNow } from '../lib/useNow';
import { useNetwork } from '../providers/NetworkProvider';
import { countdownText } from '../wording/times';

/** The time left in the current step. Apart from its screen, which need not redraw every second. */
export function Countdown({ journey }: { journey: ActiveJourney }) {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const seconds = secondsLeft(journey, useNow(1000));
  const step = journey.steps[journey.stepIndex];
  const station = lookup.station(step.toStationId).name;
  const isBetweenTrains = step.kind === 'change' && step.fromLineId && step.toLineId;
  const goal = isBetweenTrains ? 'active.toChange' : 'active.to';
  return (
    <View role="timer" accessible style={styles.row}>
      <Copy size="countdown" isCapped ink="onBand" style={styles.digits}>
        {countdownText(seconds)}
      </Copy>
      <Copy ink="onBand" style={styles.words}>
        {t(seconds === 0 ? 'active.at' : goal, { station })}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingHorizontal: 12,
  },
  digits: { fontVariant: ['tabular-nums'] },
  words: { flexShrink: 1 },
});
