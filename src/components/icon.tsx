import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, useColors, type ColorName } from './theme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the control or the text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
