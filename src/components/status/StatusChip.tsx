import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { overviewOf, type Overview } from '../../core/status/reports';
import type { StatusBoard } from '../../core/status/types';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { overviewText } from '../../wording/statusText';
import { Copy } from '../Copy';
import { Tappable } from '../Tappable';
import { ToneIcon } from '../ToneIcon';

const TONES: Record<Overview['kind'], Tone> = {
  good: 'good',
  disrupted: 'warning',
  closed: 'info',
  dated: 'info',
};

export function StatusChip({
  board,
  lineCount,
  onPress,
}: {
  board: StatusBoard | null;
  lineCount: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const overview = board && overviewOf(board, lineCount);
  const tone = overview ? TONES[overview.kind] : 'info';
  const text = overview ? overviewText(overview, board) : t('status.unavailable');
  const { fill, border, text: ink } = usePalette().tones[tone];
  return (
    <Tappable
      aria-label={t('status.chip', { text })}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: fill, borderColor: border }]}
    >
      <ToneIcon tone={tone} />
      <Copy size="badge" isCapped style={[styles.text, { color: ink }]}>
        {text}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: 22,
    borderWidth: 1,
    paddingHorizontal: 14,
  },
  text: { flexShrink: 1 },
});
