import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { MAX_COMPACT_FONT_SCALE, MOTION_DURATION_MS, radius, spacing, useColors } from './theme';

const ENTRY_DISTANCE = 240;
const CLOSING_DRAG_DISTANCE = 80;

type SheetProps = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_DISTANCE);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      // The sheet stays mounted when `onClose` asks first and the user declines.
      offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  useEffect(() => offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offsetY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { marginTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: colors.background, paddingBottom: insets.bottom },
              // In the dark theme the scrim equals the background, so only this line shows the top edge.
              { boxShadow: `0 -1px 0 ${colors.border}` },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
                <View style={styles.header}>
                  <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton
                    icon={X}
                    label={t('common.close')}
                    background="muted"
                    size={32}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, footer ? styles.contentAboveFooter : null]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: spacing.xl, borderTopRightRadius: spacing.xl },
  handle: { width: 36, height: 5, alignSelf: 'center', marginTop: spacing.sm, borderRadius: radius.round },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.sm },
});
