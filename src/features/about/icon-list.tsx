import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { spacing } from '@/components/theme';

export function IconList({ items }: { items: { icon: LucideIcon; text: string }[] }): ReactElement {
  return (
    <Card>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon icon={icon} color="textSecondary" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
