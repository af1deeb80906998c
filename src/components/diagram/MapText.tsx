import { Text, type TextProps } from 'react-native-svg';
import { MAP_FONT } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';

export function MapText({
  isOutlined = false,
  ...props
}: TextProps & {
  fontSize: number;
  /** Lifts it off a line behind it. */
  isOutlined?: boolean;
}) {
  const { text, map } = usePalette();
  const lettering = { fontFamily: MAP_FONT, fill: text, ...props };
  return (
    <>
      {isOutlined ? (
        <Text
          {...lettering}
          stroke={map.ground}
          strokeWidth={props.fontSize * 0.3}
          strokeLinejoin="round"
        />
      ) : null}
      <Text {...lettering} />
    </>
  );
}
