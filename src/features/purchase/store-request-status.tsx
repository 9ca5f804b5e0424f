import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { InlineMessage } from '@/components/inline-message';
import { MAX_COMPACT_FONT_SCALE, spacing, useColors } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import type { StoreRequest } from './use-store-request';

/** A spinner with Cancel while the store is slow, the hint after a request that did not unlock, or nothing. */
export function StoreRequestStatus({ request }: { request: StoreRequest }): ReactElement | null {
  if (request.isSlow) return <SlowStoreCard onCancel={request.cancelRequest} />;
  return request.hint === null ? null : <InlineMessage type="error" message={request.hint} />;
}

function SlowStoreCard({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(t('purchase.waitingForStore'));

  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.text} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('purchase.waitingForStore')}</AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('purchase.waitingForStoreHint')}
          </AppText>
        </View>
      </View>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
