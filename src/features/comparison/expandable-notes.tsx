import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { sizes } from '@/components/theme';
import { Touchable } from '@/components/touchable';

const MAX_UNCOLLAPSED_LENGTH = 100;
const COLLAPSED_LINE_COUNT = 2;

/** Long notes start collapsed, so that they do not push the other photo's row and the amount out of view. */
export function ExpandableNotes({ notes }: { notes: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = notes.length > MAX_UNCOLLAPSED_LENGTH;
  const toggleLabel = t(isExpanded ? 'comparison.collapseMemo' : 'comparison.expandMemo');
  const text = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
    >
      {notes}
    </AppText>
  );
  if (!isCollapsible) return text;
  return (
    <Touchable
      aria-label={[notes, toggleLabel].join(t('common.listSeparator'))}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    >
      {text}
      <AppText variant="label">{toggleLabel}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ toggle: { minHeight: sizes.touchTarget } });
