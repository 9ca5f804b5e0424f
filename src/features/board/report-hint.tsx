import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { spacing, useColors } from '@/components/theme';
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
      <Banner
        type="suggestion"
        icon={Send}
        title={t('board.reportHint.title')}
        message={t('board.reportHint.message')}
        actions={[{ label: t('board.reportHint.action'), onPress: openExport }]}
        onDismiss={dismissHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { margin: -spacing.lg, marginTop: 2, borderTopWidth: StyleSheet.hairlineWidth },
});
