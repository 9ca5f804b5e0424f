import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { navigateBack } from '@/components/navigate-back';
import { ScreenBody } from '@/components/screen-body';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { listFilledLines, type BillForm } from '@/domain/bill';
import { routes } from '@/features/navigation/routes';

import { BillTotal } from './bill-total';

/** Confirms the save and offers the report and the advice desks. */
export function SavedBill({ form }: { form: BillForm }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('billEntry.saved.title'));
  return (
    <ScreenBody footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <View style={styles.confirmation}>
        <Icon icon={CircleCheck} color="postBilling" size={40} strokeWidth={1.5} />
        <AppText role="heading" variant="subtitle" isCentered>
          {t('billEntry.saved.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('billEntry.saved.message')}
        </AppText>
      </View>
      {listFilledLines(form).length > 0 && (
        <Card background="postBillingTint" style={styles.totalCard}>
          <BillTotal form={form} variant="display" />
          <AppText variant="caption" color="textSecondary">
            {t('terms.claimTotalNote')}
          </AppText>
        </Card>
      )}
      <SectionLabel label={t('billEntry.saved.next')} />
      <ListGroup>
        <ListRow
          icon={FileText}
          isStrong
          label={t('billEntry.saved.report')}
          description={t('billEntry.saved.reportDescription')}
          onPress={() => router.dismissTo(routes.export())}
        />
        <ListRow
          icon={Phone}
          isStrong
          label={t('billEntry.saved.advice')}
          description={t('billEntry.saved.adviceDescription')}
          onPress={() => router.navigate(routes.advice())}
        />
      </ListGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  totalCard: { gap: spacing.xs },
});
