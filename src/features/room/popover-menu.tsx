import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroup } from '@/components/list-group';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { radius, shadows, sizes, spacing, useColors } from '@/components/theme';
import { useAndroidBackHandler } from '@/components/use-android-back-handler';

const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export type MenuItem = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'isDestructive' | 'onPress'>;

type PopoverMenuProps = { items: readonly MenuItem[]; onClose(): void };

/** A menu below the header's trailing button. It is not a Modal, so that on iOS an item can open a Sheet. */
export function PopoverMenu({ items, onClose }: PopoverMenuProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAndroidBackHandler(true, onClose);

  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: insets.top + HEADER_HEIGHT, paddingBottom: insets.bottom }]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.menu, { borderColor: colors.border }]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
          <ListGroup>
            {items.map((item) => (
              <ListRow key={item.label} {...item} type="action" onPress={() => selectItem(item)} />
            ))}
          </ListGroup>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-end', paddingHorizontal: spacing.lg },
  menu: {
    flexShrink: 1,
    width: 288,
    maxWidth: '100%',
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card + 1,
    boxShadow: shadows.raised,
  },
  scrollView: { flexGrow: 0, borderRadius: radius.card },
});
