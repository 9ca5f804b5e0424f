import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useColors, type ColorName } from './theme';

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular figures, for amounts and counters. */
  isNumeric?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
