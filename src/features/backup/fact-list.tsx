import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { listRowStyles } from '@/components/list-row';
import { useColors, useIsLargeText } from '@/components/theme';

export type Fact = { key: string; icon: LucideIcon; label: string; description?: string; value?: string };

/** A ListGroup whose rows only inform. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <ListGroup>
      {facts.map(({ key, icon, label, description, value }) => {
        const valueText = value ? (
          <AppText variant="bodyStrong" isNumeric>
            {value}
          </AppText>
        ) : null;
        return (
          <View key={key} accessible style={[listRowStyles.row, { backgroundColor: colors.surface }]}>
            <Icon icon={icon} />
            <View style={listRowStyles.texts}>
              <AppText>{label}</AppText>
              {description ? (
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              ) : null}
              {isLargeText && valueText}
            </View>
            {!isLargeText && valueText}
          </View>
        );
      })}
    </ListGroup>
  );
}
