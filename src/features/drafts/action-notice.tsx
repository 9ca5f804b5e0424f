import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

type ActionNoticeProps = { icon: LucideIcon; message: string; actionLabel: string; onPress(): void };

/** A status line with the button that undoes the reported change. */
export function ActionNotice({ icon, message, actionLabel, onPress }: ActionNoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button label={actionLabel} variant="secondary" isCompact onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  message: { flex: 1 },
  button: { maxWidth: '55%', alignSelf: 'center' },
});
