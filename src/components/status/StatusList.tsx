import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../core/network/types';
import type { StatusBoard } from '../../core/status/types';
import { usePalette } from '../../theme/usePalette';
import { conditionText } from '../../wording/statusText';
import { Copy } from '../Copy';
import { LineBadge } from '../LineBadge';
import { RowGroup } from '../RowGroup';
import { ToneIcon } from '../ToneIcon';
import { CONDITION_TONES } from './tones';

/** One row a line, with those in trouble first. */
export function StatusList({ lines, board }: { lines: Line[]; board: StatusBoard }) {
  const isGood = ({ id }: Line): boolean => board.reports.get(id)?.condition === 'good';
  return (
    <RowGroup>
      {[...lines.filter((line) => !isGood(line)), ...lines.filter(isGood)].map((line) => (
        <StatusRow key={line.id} line={line} board={board} />
      ))}
    </RowGroup>
  );
}

function StatusRow({ line, board }: { line: Line; board: StatusBoard }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const report = board.reports.get(line.id);
  const isVouchedFor = report && (board.isCurrent || report.condition !== 'good');
  const tone = isVouchedFor ? CONDITION_TONES[report.condition] : 'info';
  return (
    <View accessible testID={`status-${line.id}`} style={styles.row}>
      <View style={styles.headline}>
        <LineBadge line={line} />
        <View style={styles.condition}>
          <ToneIcon tone={tone} />
          <Copy size="badge" style={[styles.words, { color: tones[tone].text }]}>
            {report ? conditionText(report, board) : t('status.unknown')}
          </Copy>
        </View>
      </View>
      {report?.reasons.map((reason) => (
        <Copy key={reason} size="subtitle">
          {reason}
        </Copy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  condition: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
