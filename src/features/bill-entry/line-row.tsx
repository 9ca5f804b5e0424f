import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { InlineMessage } from '@/components/inline-message';
import { getRoomIcon } from '@/components/term-icons';
import { spacing, useColors, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { calculateBillTotal, type BillLine } from '@/domain/bill';
import { selectLinkedRecords } from '@/domain/link-candidates';
import type { Room } from '@/domain/room';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { useLinkCandidates } from '@/features/record-editor/use-link-candidates';
import { formatYen } from '@/i18n/formatters';
import { getRoomName, joinLabels } from '@/i18n/labels';

import { listLineMessages } from './line-messages';

type LineRowProps = { line: BillLine; residenceId: string; room: Room | null; onPress(): void };

/** The summary of a line that is not open. */
export function LineRow({ line, residenceId, room, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const candidates = useLinkCandidates(
    { residenceId, roomId: line.roomId, timePoint: 'postBilling' },
    line.roomPart,
  );
  const linkedRecords = selectLinkedRecords(candidates, line.earlierRecordIds, 'postBilling');
  const [error] = listLineMessages(t, line);

  const title = line.claimItemName.trim() || t('billEntry.untitledLine');
  const amount = formatYen(calculateBillTotal([line]));
  const links = linkedRecords.length > 0 ? t('billEntry.linkCount', { count: linkedRecords.length }) : null;
  const description = joinLabels(t, [getRoomName(t, room), links, line.memo.trim()]);

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable
        aria-label={[title, description, amount, error?.message]
          .filter(Boolean)
          .join(t('common.listSeparator'))}
        onPress={() => onPress()}
        style={styles.button}
        pressedStyle={{ backgroundColor: colors.muted }}
      >
        <View style={styles.row}>
          <Thumbnail photo={linkedRecords[0]?.photos[0]} size={40} fallbackIcon={getRoomIcon(room)} />
          <View style={[styles.content, !isLargeText && styles.row]}>
            <View style={!isLargeText && styles.content}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {description}
              </AppText>
            </View>
            <AppText variant="bodyStrong" isNumeric>
              {amount}
            </AppText>
          </View>
        </View>
        {error && <InlineMessage type="error" message={error.message} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
