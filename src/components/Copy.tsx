import { Text, type TextProps } from 'react-native';
import { TYPE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

/** Text in one of the theme's sizes and colours. */
export function Copy({
  size = 'body',
  ink = 'text',
  isCapped = false,
  style,
  ...props
}: TextProps & {
  size?: keyof typeof TYPE;
  ink?: 'text' | 'secondary' | 'accent' | 'onBand' | 'onAccent';
  /** For text that would crowd out the rest: it follows the phone's text size only so far. */
  isCapped?: boolean;
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={isCapped ? 1.4 : undefined}
      {...props}
      style={[TYPE[size], { color: palette[ink] }, style]}
    />
  );
}
