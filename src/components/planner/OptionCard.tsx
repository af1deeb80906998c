import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { JourneyOption } from '../../core/planning/types';
import { warningsFor } from '../../core/status/reports';
import type { StatusBoard } from '../../core/status/types';
import { usePalette } from '../../theme/usePalette';
import { optionSummary, optionText } from '../../wording/optionText';
import { lineName } from '../../wording/phrases';
import { warningText } from '../../wording/statusText';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { LineBadge } from '../LineBadge';
import { LineWarnings } from '../status/LineWarnings';
import { Tappable } from '../Tappable';

export function OptionCard({
  option,
  fastest,
  lookup,
  board,
  onOpen,
}: {
  option: JourneyOption;
  fastest: JourneyOption;
  lookup: Lookup;
  board: StatusBoard | null;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const text = optionText(option, fastest, lookup);
  // Each train's line, and null for each walk to another station.
  const legs = option.steps.flatMap((step) => {
    if (step.kind === 'ride') return lookup.line(step.lineId);
    return step.fromStationId === step.toStationId ? [] : null;
  });
  const spokenLegs = legs.map((line) => (line ? lineName(line) : t('option.walk'))).join(', ');
  const spokenWarnings = board
    ? warningsFor(option.steps, board).map((report) =>
        t('option.warning', { text: warningText(report, board, lookup) }),
      )
    : [];

  return (
    <Tappable
      aria-label={[optionSummary(text), spokenLegs, text.changeAt ?? [], spokenWarnings]
        .flat()
        .join('. ')}
      onPress={onOpen}
      style={[
        styles.card,
        { backgroundColor: palette.card, boxShadow: `0 8px 20px ${palette.shadow}` },
      ]}
    >
      <View style={styles.row}>
        {text.labels.map((label) => (
          <Copy
            key={label}
            size="badge"
            ink="accent"
            style={[styles.label, { borderColor: palette.outline }]}
          >
            {label}
          </Copy>
        ))}
      </View>
      <View style={[styles.row, styles.summary]}>
        <Copy style={styles.changes}>{text.changes}</Copy>
        {text.difference ? (
          <Copy size="subtitle" ink="secondary">
            {text.difference}
          </Copy>
        ) : null}
        <Copy size="minutes">{text.minutes}</Copy>
      </View>
      <View style={styles.row}>
        {legs.map((line, index) => (
          <View key={index} style={styles.leg}>
            {index > 0 ? (
              <Icon name="chevron-forward" size={14} colour={palette.secondary} />
            ) : null}
            {line ? (
              <LineBadge line={line} />
            ) : (
              <Icon name="walk" size={20} colour={palette.text} />
            )}
          </View>
        ))}
      </View>
      {text.changeAt ? (
        <Copy size="subtitle" ink="secondary">
          {text.changeAt}
        </Copy>
      ) : null}
      <LineWarnings steps={option.steps} board={board} lookup={lookup} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, borderRadius: 20, paddingHorizontal: 18, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  label: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  summary: { alignItems: 'baseline', columnGap: 10 },
  changes: { flexGrow: 1, maxWidth: '100%' },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
});
