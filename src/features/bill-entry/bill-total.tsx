import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { MAX_COMPACT_FONT_SCALE } from '@/components/theme';
import { calculateBillTotal, listFilledLines, type BillForm } from '@/domain/bill';
import { formatYen } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';

type BillTotalProps = { form: BillForm; variant: 'subtitle' | 'display'; style?: StyleProp<ViewStyle> };

export function BillTotal({ form, variant, style }: BillTotalProps): ReactElement {
  const { t } = useTranslation();
  const lines = listFilledLines(form);
  const label = joinLabels(t, [t('billEntry.total'), t('billEntry.lineCount', { count: lines.length })]);
  return (
    <View accessible style={style}>
      <AppText variant="label" color="postBilling" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant={variant} isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatYen(calculateBillTotal(lines))}
      </AppText>
    </View>
  );
}
