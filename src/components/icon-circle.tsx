import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { radius, spacing, useColors } from './theme';

/** The large icon above a centred heading. `isInverted` marks a success. */
export function IconCircle({
  icon,
  isInverted = false,
}: {
  icon: LucideIcon;
  isInverted?: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: isInverted ? colors.primary : colors.muted }]}>
      <Icon
        icon={icon}
        color={isInverted ? 'onPrimary' : 'textSecondary'}
        size={34}
        strokeWidth={isInverted ? 2.5 : 1.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
});
