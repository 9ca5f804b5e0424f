import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { spacing, useColors } from '@/components/theme';

/** Fills its parent. `isCompact` leaves only the icon, for a tile too small for the text. */
export function UnreadablePhoto({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="img"
      aria-label={t('terms.photoUnreadable')}
      style={[styles.tile, { backgroundColor: colors.muted }]}
    >
      <Icon icon={ImageOff} color="textSecondary" strokeWidth={1.75} />
      {!isCompact && (
        <AppText
          variant="chip"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.message}
        >
          {t('terms.photoUnreadable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  message: { fontWeight: '400' },
});
