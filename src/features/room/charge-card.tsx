import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { spacing, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';
import { getRecordTitle } from '@/i18n/labels';

import { COLUMN_INSET, useColumnStyles } from './column-styles';
import { RecordCell } from './record-cell';
import { getRecordPressHandlers } from './record-press-handlers';

type ChargeCardProps = { charge: RecordWithPhotos; selection: RecordSelection };

/** An After-billing record with no link. Its title and memo use the two earlier columns, which stay empty. */
export function ChargeCard({ charge, selection }: ChargeCardProps): ReactElement {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card style={[columnStyles.columns, styles.card]}>
      {/* Extends the touch target of the cell, which screen readers use instead. */}
      <Touchable
        aria-hidden
        accessible={false}
        focusable={false}
        {...getRecordPressHandlers(charge.id, selection)}
        style={!isLargeText && styles.twoColumns}
      >
        <AppText variant="bodyStrong" style={styles.text}>
          {getRecordTitle(t, charge)}
        </AppText>
        {charge.memo !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3} style={styles.text}>
            {charge.memo}
          </AppText>
        )}
      </Touchable>
      <View style={columnStyles.column}>
        <RecordCell record={charge} selection={selection} shouldShowTitle={false} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: COLUMN_INSET },
  twoColumns: { flexGrow: 2, flexBasis: spacing.sm, minWidth: 0, paddingTop: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
});
