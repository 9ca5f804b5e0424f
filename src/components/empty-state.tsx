import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { radius, spacing, useColors } from './theme';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
};

/** Fills its parent. Put it in a `ScreenBody`, so that it scrolls when the text is large. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.muted }]}>
        <Icon icon={icon} color="textSecondary" size={34} strokeWidth={1.5} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg },
});
