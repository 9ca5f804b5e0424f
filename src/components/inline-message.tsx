import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';

/** A validation error beside its field, or a hint. Errors are announced. */
export function InlineMessage({ message, type }: { message: string; type: 'error' | 'hint' }): ReactElement {
  const isError = type === 'error';
  const color = isError ? 'danger' : 'textSecondary';
  useAnnouncement(isError ? message : null);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={isError ? CircleAlert : Info} color={color} size={16} />
      </View>
      <AppText role={isError ? 'alert' : undefined} variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
