import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconCircle } from './icon-circle';
import { spacing } from './theme';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
};

/** Fills its parent. Put it in a `ScreenBody`, so that it scrolls when the text is large. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} />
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
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg },
});
