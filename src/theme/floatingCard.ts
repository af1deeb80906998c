import type { ViewStyle } from 'react-native';
import type { Palette } from './palettes';

/** A card over the map. The outline is for the dark theme, where no shadow shows. */
export const floatingCard = ({ card, outline, shadow }: Palette): ViewStyle => ({
  backgroundColor: card,
  borderColor: outline,
  borderWidth: 1,
  borderRadius: 15,
  boxShadow: `0 3px 10px ${shadow}`,
});
