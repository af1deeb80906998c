import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { TYPE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';
import { ToneIcon } from './ToneIcon';

export function Notice({
  title,
  text,
  tone = 'info',
  isAlert = false,
  children,
}: {
  title?: string;
  text: string;
  tone?: Tone;
  /** Has a screen reader say it as soon as it appears. */
  isAlert?: boolean;
  children?: ReactNode;
}) {
  const { fill, border, text: ink } = usePalette().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <ToneIcon tone={tone} />
      <Copy
        size="subtitle"
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        style={[styles.text, { color: ink }]}
      >
        {title ? <Text style={TYPE.badge}>{text ? `${title}\n` : title}</Text> : null}
        {text}
      </Copy>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
    borderRadius: 12,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
