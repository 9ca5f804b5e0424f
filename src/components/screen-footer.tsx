import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, useColors } from './theme';
import { useBottomInset } from './use-bottom-inset';

type ScreenFooterProps = { children: ReactNode; onHeightChange?(height: number): void };

/** Holds a screen's primary button, above the home indicator or the keyboard. */
export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
    >
      <View style={styles.footer} onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
