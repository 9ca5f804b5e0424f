import Clock from 'lucide-react-native/icons/clock';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Lock from 'lucide-react-native/icons/lock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { InlineMessage } from '@/components/inline-message';
import { ScreenBody } from '@/components/screen-body';
import { spacing, useIsLargeText } from '@/components/theme';
import type { Residence } from '@/domain/residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { StoreRequestStatus } from '@/features/purchase/store-request-status';
import { usePurchaseOffer } from '@/features/purchase/use-purchase-offer';

import { loadReportPreview } from './load-report-preview';
import { ReportPreviewPages } from './report-preview-pages';

/** Below this window height, three stacked buttons would leave too little of the offer visible. */
const MIN_HEIGHT_FOR_FULL_FOOTER = 700;

const OFFER_POINTS = [
  { key: 'photos', icon: Images },
  { key: 'comparison', icon: Columns2 },
  { key: 'memos', icon: NotebookText },
  { key: 'oneTimePurchase', icon: InfinityIcon },
] as const;

type LockedExportProps = { residence: Residence; isPaymentPending: boolean };

export function LockedExport({ residence, isPaymentPending }: LockedExportProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasFullFooter = useWindowDimensions().height >= MIN_HEIGHT_FOR_FULL_FOOTER && !isLargeText;
  const preview = useDatabaseQuery(['reportPreview', residence.id], ({ database }) =>
    loadReportPreview(database, residence.id),
  );
  const { purchaseLabel, request, showPurchasePrompt } = usePurchaseOffer();
  const { activeAction, isSlow, startRequest } = request;
  const hasRecords = preview.recordCount > 0;

  const secondaryButtons = (
    <View style={styles.secondaryButtons}>
      <Button
        label={t('export.generate')}
        variant="secondary"
        icon={Lock}
        isDisabled={!hasRecords || activeAction !== null}
        onPress={showPurchasePrompt}
      />
      <Button
        label={t('purchase.restore')}
        variant="plain"
        isBusy={activeAction === 'restore'}
        isDisabled={activeAction === 'purchase'}
        onPress={() => startRequest('restore')}
      />
    </View>
  );

  const footer = (
    <>
      <StoreRequestStatus request={request} />
      {!isSlow && (
        <Button
          label={purchaseLabel}
          variant={isPaymentPending ? 'secondary' : 'primary'}
          isBusy={activeAction === 'purchase'}
          isDisabled={activeAction === 'restore'}
          onPress={() => startRequest('purchase')}
        />
      )}
      {!isSlow && hasFullFooter && secondaryButtons}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {isPaymentPending && (
        <Banner icon={Clock} title={t('purchase.pending.title')} message={t('purchase.pending.message')} />
      )}
      <ReportPreviewPages residenceName={residence.name} preview={preview} />
      <OfferSummary recordCount={preview.recordCount} />
      {!hasRecords && <InlineMessage type="hint" message={t('export.noRecords')} />}
      {!hasFullFooter && secondaryButtons}
    </ScreenBody>
  );
}

function OfferSummary({ recordCount }: { recordCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" variant="subtitle">
          {recordCount > 0
            ? t('export.offer.title', { count: recordCount })
            : t('export.offer.titleWithoutRecords')}
        </AppText>
        <AppText color="textSecondary">{t('export.offer.subtitle')}</AppText>
      </View>
      {OFFER_POINTS.map(({ key, icon }) => (
        <View key={key} style={styles.point}>
          <Icon icon={icon} strokeWidth={1.75} />
          <AppText style={styles.pointText}>{t(`export.offer.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { gap: spacing.xs },
  summary: { gap: spacing.sm },
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pointText: { flex: 1 },
});
