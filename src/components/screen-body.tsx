import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScreenFooter } from './screen-footer';
import { spacing } from './theme';
import { useBottomInset } from './use-bottom-inset';

/** Leaves space under the focused field for its counter or its error. */
const FOCUSED_FIELD_MARGIN = 48;

type ScreenBodyProps = {
  children: ReactNode;
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Additional height to keep visible under the focused field, for the controls that follow it. */
  extraFocusMargin?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** Scrolling content that keeps the focused field clear of the keyboard and the footer. */
export function ScreenBody({
  children,
  footer,
  contentStyle,
  extraFocusMargin = 0,
  ref,
}: ScreenBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN + extraFocusMargin}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
