import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { memo } from 'react';
import { colors, type Color } from '@/utils/colors';

/** The name of a free Font Awesome 6 icon. */
export type IconName = string;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
  outline?: boolean;
}

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink', outline = false }: Props) {
  return (
    <FontAwesome6 name={name} size={size} color={colors[color]} solid={!outline} aria-hidden />
  );
});
