import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimePoint } from '@/domain/time-point';

import { radius, useColors } from './theme';

export function TimePointDot({
  timePoint,
  isFilled = true,
}: {
  timePoint: TimePoint;
  isFilled?: boolean;
}): ReactElement {
  const colors = useColors();
  const fill = isFilled
    ? { backgroundColor: colors[timePoint] }
    : { borderWidth: 1, borderColor: colors.textSecondary };
  return <View style={[styles.dot, fill]} />;
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: radius.round } });
