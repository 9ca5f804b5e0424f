import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing, useIsLargeText } from '@/components/theme';
import { useIsNarrow } from '@/components/use-is-narrow';
import { routes } from '@/features/navigation/routes';
import { formatYen } from '@/i18n/formatters';

import { CoverageRing } from './coverage-ring';
import type { Board } from './load-board';
import { getCaptureAction, getCoverageHint } from './next-step';
import { ReportHint } from './report-hint';

/** The coverage and the main button: the camera, or bill entry at After billing. */
export function SummaryCard({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const timePoint = board.residence.selectedTimePoint;
  const isPostBilling = timePoint === 'postBilling';
  const coverageText = t('board.recordedRooms', {
    count: board.rooms.length,
    recordedCount: board.rooms.length - board.unrecordedRooms.length,
  });

  return (
    <Card style={styles.card}>
      <View style={[styles.overview, isLargeText && styles.stackedOverview]}>
        <CoverageRing percent={board.coveragePercent} timePoint={timePoint} />
        <View style={isLargeText ? undefined : styles.texts}>
          {isPostBilling ? (
            <>
              <AppText variant="label" color="postBilling">
                {t('terms.claimTotal')}
              </AppText>
              <AppText variant="title" isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatYen(board.totals.claimTotalYen)}
              </AppText>
            </>
          ) : (
            <AppText variant="heading">{coverageText}</AppText>
          )}
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {isPostBilling ? coverageText : getCoverageHint(t, board)}
          </AppText>
        </View>
      </View>
      {(isPostBilling || board.rooms.length > 0) && (
        <View style={[styles.actions, isLargeText && styles.stackedActions]}>
          <MainButton board={board} />
          <ImportButton />
        </View>
      )}
      {isPostBilling && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t(board.totals.claimTotalYen === null ? 'board.hint.noBill' : 'terms.claimTotalNote')}
        </AppText>
      )}
      {board.shouldShowReportHint && <ReportHint residenceId={board.residence.id} />}
    </Card>
  );
}

function MainButton({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const style = useIsLargeText() ? undefined : styles.mainButton;
  const timePoint = board.residence.selectedTimePoint;
  if (timePoint === 'postBilling') {
    return (
      <Button
        label={t('board.action.enterBill')}
        icon={ReceiptJapaneseYen}
        onPress={() => router.navigate(routes.billEntry())}
        style={style}
      />
    );
  }

  const { label, room } = getCaptureAction(t, board, isNarrow);
  const route = routes.capture(room ? { timePoint, roomId: room.id } : { timePoint });
  return <Button label={label} icon={Camera} onPress={() => router.navigate(route)} style={style} />;
}

function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const buttonProps = {
    label: t('board.action.importPhotos'),
    icon: Images,
    onPress: () => router.navigate(routes.photoImport()),
  };
  return useIsLargeText() ? (
    <Button {...buttonProps} variant="secondary" />
  ) : (
    <IconButton {...buttonProps} background="muted" size={sizes.button} style={styles.importButton} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  overview: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  stackedOverview: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  stackedActions: { flexDirection: 'column' },
  mainButton: { flex: 1, paddingHorizontal: spacing.md },
  importButton: { height: 'auto', borderRadius: radius.button },
  note: { marginVertical: -spacing.xs },
});
