import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  colour,
  size = 24,
  testID,
}: {
  name: IconName;
  colour: string;
  size?: number;
  testID?: string;
}) {
  return <Ionicons name={name} size={size} color={colour} testID={testID} aria-hidden />;
}
