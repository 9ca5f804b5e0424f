import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { sizes, spacing, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useFeedback } from '@/components/use-feedback';
import { routes } from '@/features/navigation/routes';
import { useServices } from '@/services/services-context';

import { dismissReportHint } from './dismiss-report-hint';

/** The last section of the summary card. It is shown until the user follows or dismisses it. */
export function ReportHint({ residenceId }: { residenceId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const services = useServices();
  const { showSaveError } = useFeedback();

  function dismissHint(): void {
    dismissReportHint(services, residenceId).orTee(showSaveError);
  }

  function openExport(): void {
    dismissHint();
    router.navigate(routes.export());
  }

  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      <Touchable aria-label={t('board.reportHint')} onPress={openExport} style={styles.link}>
        <Icon icon={Send} size={18} />
        <AppText variant="caption" style={styles.message}>
          {t('board.reportHint')}
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        label={t('board.dismissReportHint')}
        background="transparent"
        color="textSecondary"
        size={32}
        onPress={dismissHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.lg,
    marginTop: 2,
    paddingRight: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  message: { flex: 1 },
});
