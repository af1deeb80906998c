import { Text, type TextProps } from 'react-native';
import { TYPE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

/** Text in one of the theme's sizes and colours. */
export function Copy({
  size = 'body',
  ink = 'text',
  style,
  ...props
}: TextProps & {
  size?: keyof typeof TYPE;
  ink?: 'text' | 'secondary' | 'accent' | 'onBand' | 'onAccent';
}) {
  const palette = usePalette();
  return <Text {...props} style={[TYPE[size], { color: palette[ink] }, style]} />;
}
