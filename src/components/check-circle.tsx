import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { radius, useColors } from './theme';

/** Decorative: the control around it carries `aria-checked`. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  const circleColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.textSecondary };
  return (
    <View style={[styles.circle, circleColors]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
});
