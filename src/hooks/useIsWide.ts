import { DeviceType, deviceType } from 'expo-device';
import { useWindowDimensions } from 'react-native';

const WIDE = 600;

/** Whether there is room for a side panel: a tablet or an unfolded phone, not a phone on its side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE && (deviceType !== DeviceType.PHONE || height >= 480);
}
